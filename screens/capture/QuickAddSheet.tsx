import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { SuggestionChips } from '../../components/SuggestionChips';
import { TextField } from '../../components/TextField';
import type { Suggestion } from '../../utils/suggestions';
import { nameSchema } from '../../utils/validation';

const schema = z.object({ name: nameSchema });

interface QuickAddSheetProps extends SheetControlProps {
  /** `foodId` is null for a typed name. */
  onAdd(suggestion: Suggestion): void;
}

/** Adds drafts by name, one after another, with the keyboard staying open. */
export function QuickAddSheet({ isOpen, onClose, onAdd }: QuickAddSheetProps) {
  const { t } = useTranslation();
  const [addedName, setAddedName] = useState<string | null>(null);
  const { control, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });
  const text = useWatch({ control, name: 'name' });

  function addSuggestion(suggestion: Suggestion): void {
    onAdd(suggestion);
    setAddedName(suggestion.name);
    reset();
  }

  function closeSheet(): void {
    setAddedName(null);
    onClose();
  }

  const addTypedName = handleSubmit(({ name }) =>
    addSuggestion({ name, foodId: null }),
  );
  const addTypedNameAndClose = handleSubmit(({ name }) => {
    addSuggestion({ name, foodId: null });
    closeSheet();
  });
  // Reads the form and not `text`, because a sheet's content renders a frame late.
  const finishAdding = () =>
    getValues('name').trim() ? addTypedNameAndClose() : closeSheet();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('capture.review.addItem')}
    >
      <TextField
        control={control}
        name="name"
        label={t('pantry.form.name')}
        placeholder={t('pantry.form.namePlaceholder')}
        autoFocus
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => addTypedName()}
        trailing={
          <IconButton
            variant="plain"
            icon={Plus}
            label={t('capture.review.add')}
            onPress={addTypedName}
          />
        }
      />
      <SuggestionChips text={text} onSelect={addSuggestion} />
      {addedName && (
        <Notice
          icon={Check}
          tone="success"
          message={t('pantry.toast.added', { name: addedName })}
        />
      )}
      <Button label={t('common.done')} onPress={finishAdding} />
    </Sheet>
  );
}
