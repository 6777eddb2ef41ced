import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { useFormat } from '../hooks/useFormat';
import { nameSchema } from '../utils/validation';
import { Button } from './Button';
import { Sheet, type SheetControlProps } from './Sheet';
import { TextField } from './TextField';

const schema = z.object({ name: nameSchema });

interface NameFormProps {
  label: string;
  initialName: string;
  /** A rejection is shown below the field and keeps the sheet open. */
  onSave(name: string): unknown;
  onClose(): void;
}

function NameForm({ label, initialName, onSave, onClose }: NameFormProps) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: initialName },
  });

  const submit = handleSubmit(async ({ name }) => {
    try {
      await onSave(name);
      onClose();
    } catch (error) {
      setError('name', { type: 'server', message: formatError(error) });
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
      <Button
        label={t('common.save')}
        isLoading={formState.isSubmitting}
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
