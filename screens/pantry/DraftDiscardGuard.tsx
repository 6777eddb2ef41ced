import type { RefObject } from 'react';
import { useFormState } from 'react-hook-form';

import { DiscardGuard } from '../../components/DiscardGuard';
import type { DraftForm } from '../../hooks/useDraftForm';

interface DraftDiscardGuardProps {
  draftForm: DraftForm;
  isSavedRef: RefObject<boolean>;
}

/** Reads `isDirty` itself, so that the first keystroke does not render the whole form. */
export function DraftDiscardGuard({
  draftForm,
  isSavedRef,
}: DraftDiscardGuardProps) {
  const { isDirty } = useFormState({ control: draftForm.form.control });
  return <DiscardGuard hasUnsavedChanges={isDirty} isSavedRef={isSavedRef} />;
}
