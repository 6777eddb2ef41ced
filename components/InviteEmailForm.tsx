import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { useFormat } from '../hooks/useFormat';
import { getErrorCode } from '../services/api/errors';
import { showToast } from '../services/toast';
import { emailSchema } from '../utils/validation';
import { Button } from './Button';
import { EmailField } from './EmailField';

const schema = z.object({ email: emailSchema });

interface InviteEmailFormProps {
  onSend(email: string): Promise<unknown>;
  onSent(): void;
}

export function InviteEmailForm({ onSend, onSent }: InviteEmailFormProps) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });

  const submit = handleSubmit(async ({ email }) => {
    try {
      await onSend(email);
      onSent();
      showToast(t('family.invite.sent', { email }));
    } catch (error) {
      const message =
        getErrorCode(error) === 'validation_failed'
          ? t('validation.emailInvalid')
          : formatError(error);
      setError('email', { type: 'server', message });
    }
  });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        label={t('family.invite.emailLabel')}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('family.invite.send')}
        isLoading={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}
