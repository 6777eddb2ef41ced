import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { useShowFormError } from '../hooks/useShowFormError';
import { showToast } from '../services/toast';
import { emailSchema } from '../utils/validation';
import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';

const schema = z.object({ email: emailSchema });

interface InviteEmailFormProps {
  onSend(email: string): Promise<unknown>;
  onSent(): void;
}

export function InviteEmailForm({ onSend, onSent }: InviteEmailFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });
  const showError = useShowFormError(setError, { validation_failed: 'email' });

  const submit = handleSubmit(async ({ email }) => {
    try {
      await onSend(email);
      onSent();
      showToast(t('family.invite.sent', { email }));
    } catch (error) {
      showError(error);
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
      <SubmitButton
        label={t('family.invite.send')}
        formState={formState}
        onPress={submit}
      />
    </>
  );
}
