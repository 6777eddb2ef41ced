import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../components/Field';
import { Input } from '../../components/Input';
import { SuggestionChips } from '../../components/SuggestionChips';
import { TextButton } from '../../components/TextButton';
import { useFoodIndex } from '../../hooks/useFoodIndex';
import { useLanguage } from '../../hooks/useLanguage';
import type { ListEntry } from '../../utils/listEntry';
import { nameSchema } from '../../utils/validation';
import { buildUnitIndex, parseEntry } from './parseEntry';
import { useListActions } from './useListActions';

export function AddEntryField({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const foodIndex = useFoodIndex();
  const { addEntry } = useListActions(listId);
  const [text, setText] = useState('');
  const unitIndex = useMemo(() => buildUnitIndex(t), [t]);

  const entry = parseEntry(text, foodIndex, unitIndex, language);
  const isEmpty = entry.name === '';
  const isValid = nameSchema.safeParse(entry.name).success;
  const isTooLong = !isEmpty && !isValid;

  function submit(submittedEntry: ListEntry): void {
    addEntry(submittedEntry);
    setText('');
  }

  return (
    <>
      <Input
        label={t('shopping.addLabel')}
        placeholder={t('shopping.addLabel')}
        icon={Plus}
        value={text}
        onChangeText={setText}
        hasError={isTooLong}
        returnKeyType="done"
        // Keeps the keyboard open for the next item, until an empty field is submitted.
        blurOnSubmit={isEmpty}
        onSubmitEditing={() => isValid && submit(entry)}
        trailing={
          isValid && (
            <TextButton
              label={t('shopping.add')}
              onPress={() => submit(entry)}
              className="px-4"
            />
          )
        }
      />
      {isTooLong && <FieldError message={t('validation.nameTooLong')} />}
      <SuggestionChips
        text={isValid ? entry.name : null}
        onSelect={({ name, foodId }) => submit({ ...entry, name, foodId })}
      />
    </>
  );
}
