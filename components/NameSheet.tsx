import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { useShowFormError } from '../hooks/useShowFormError';
import { nameSchema } from '../utils/validation';
import { Sheet, type SheetControlProps } from './Sheet';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';

const schema = z.object({ name: nameSchema });

interface NameFormProps {
  label: string;
  initialName: string;
  /** A rejection is shown in the form and keeps the sheet open. */
  onSave(name: string): unknown;
  onClose(): void;
}

function NameForm({ label, initialName, onSave, onClose }: NameFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: initialName },
  });
  const showError = useShowFormError(setError, { validation_failed: 'name' });

  const submit = handleSubmit(async ({ name }) => {
    try {
      await onSave(name);
      onClose();
    } catch (error) {
      showError(error);
    }
  });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={label}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton
        label={t('common.save')}
        formState={formState}
        onPress={submit}
      />
    </>
  );
}

export function NameSheet({
  isOpen,
  title,
  ...props
}: SheetControlProps & NameFormProps & { title: string }) {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={title}>
      <NameForm {...props} />
    </Sheet>
  );
}
