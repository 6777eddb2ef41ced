import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PasswordField } from '../../components/PasswordField';
import { ScrollScreen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../hooks/useRuntime';
import { useShowFormError } from '../../hooks/useShowFormError';
import type { ScreenProps } from '../../navigation/types';
import { getErrorCode } from '../../services/api/errors';
import {
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from '../../services/api/generated';
import { newPasswordSchema } from '../../utils/validation';
import { FormIntro } from './FormIntro';
import { mailedCodeSchema } from './mailedCode';
import { MailedCodeField } from './MailedCodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { useStartSession } from './useStartSession';

const schema = z.object({
  code: mailedCodeSchema,
  password: newPasswordSchema,
});

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const [requestReset] = useRequestPasswordResetMutation();
  const [resetPassword] = useResetPasswordMutation();
  const { credentials, crashReporter } = useServices();
  const startSession = useStartSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const showError = useShowFormError(setError, { invalid_code: 'code' });

  async function sendReset(
    values: z.output<typeof schema>,
    acceptDataLoss: boolean,
  ): Promise<void> {
    const deviceTokens = await credentials.loadDeviceTokens().catch(error => {
      crashReporter.reportError(error);
      return [];
    });
    const response = await resetPassword({
      passwordResetConfirmation: {
        email,
        ...values,
        deviceTokens,
        acceptDataLoss,
      },
    }).unwrap();
    await startSession(response);
  }

  function handleFailure(error: unknown): void {
    const needsConfirmation = getErrorCode(error) === 'ownership_unproven';
    setIsConfirming(needsConfirmation);
    if (!needsConfirmation) {
      showError(error);
    }
  }

  const submit = ({ acceptDataLoss = false } = {}) =>
    handleSubmit(values =>
      sendReset(values, acceptDataLoss).catch(handleFailure),
    )();

  return (
    <ScrollScreen header={<TopBar />}>
      <FormIntro
        picture="envelope"
        tone="info"
        title={t('auth.reset.title')}
        message={t('auth.reset.message', { email })}
      />
      <MailedCodeField
        control={control}
        name="code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.reset.password')}
        hint={t('auth.reset.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton
        label={t('auth.reset.submit')}
        formState={formState}
        onPress={() => submit()}
      />
      <ResendCodeButton
        onSend={() =>
          requestReset({ passwordResetRequest: { email } }).unwrap()
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('auth.reset.unproven.title')}
        message={t('auth.reset.unproven.message')}
        confirmLabel={t('auth.reset.unproven.confirm')}
        isLoading={formState.isSubmitting}
        onConfirm={() => submit({ acceptDataLoss: true })}
      />
    </ScrollScreen>
  );
}
