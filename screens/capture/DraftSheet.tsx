import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DraftFormFields } from '../../components/DraftFormFields';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { PantryDraft } from '../../utils/pantryDraft';

interface DraftSheetProps {
  title: string;
  hint?: string;
  draft: PantryDraft;
  onSave(draft: PantryDraft): void;
  onClose?(): void;
}

/**
 * The item form for a draft under review. It opens on mount, so each opening needs a new `key`.
 * Swiping it away keeps the changes, unless they are invalid.
 */
export function DraftSheet({
  title,
  hint,
  draft,
  onSave,
  onClose,
}: DraftSheetProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  // A second tap on Done, or the sheet's own dismissal after it, must not save again.
  const isSavedRef = useRef(false);
  const draftForm = useDraftForm(draft);
  const { isDirty } = draftForm.form.formState;

  function closeSheet(): void {
    setIsOpen(false);
    onClose?.();
  }

  const save = draftForm.form.handleSubmit(fields => {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      onSave({ ...draft, ...fields });
      closeSheet();
    }
  });

  function handleDismiss(): void {
    if (isDirty) {
      void save();
    }
    closeSheet();
  }

  return (
    <Sheet isOpen={isOpen} onClose={handleDismiss} title={title}>
      {hint ? <Typography color="foreground-muted">{hint}</Typography> : null}
      <DraftFormFields draftForm={draftForm} />
      <Button label={t('common.done')} onPress={save} />
    </Sheet>
  );
}
