import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { PasswordField } from '../../components/PasswordField';
import { ScrollScreen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/types';
import {
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from '../../services/api/generated';
import { newPasswordSchema } from '../../utils/validation';
import { FormIntro } from './FormIntro';
import { mailedCodeSchema } from './mailedCode';
import { MailedCodeField } from './MailedCodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { useSignInSubmit } from './useSignInSubmit';

const schema = z.object({
  code: mailedCodeSchema,
  password: newPasswordSchema,
});

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const [requestReset] = useRequestPasswordResetMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const { control, formState, setFocus } = form;
  const submit = useSignInSubmit(
    form,
    values =>
      resetPassword({
        passwordResetConfirmation: { email, ...values },
      }).unwrap(),
    { invalid_code: 'code' },
  );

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
        onSubmitEditing={submit}
      />
      <SubmitButton
        label={t('auth.reset.submit')}
        formState={formState}
        onPress={submit}
      />
      <ResendCodeButton
        onSend={() =>
          requestReset({ passwordResetRequest: { email } }).unwrap()
        }
      />
    </ScrollScreen>
  );
}
