import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { EmailField } from '../../components/EmailField';
import { ScrollScreen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TopBar } from '../../components/TopBar';
import { useShowFormError } from '../../hooks/useShowFormError';
import type { ScreenProps } from '../../navigation/types';
import { useRequestPasswordResetMutation } from '../../services/api/generated';
import { emailSchema } from '../../utils/validation';
import { FormIntro } from './FormIntro';

const schema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const [requestReset] = useRequestPasswordResetMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: route.params.email },
  });
  const showError = useShowFormError(setError, { validation_failed: 'email' });
  const submit = handleSubmit(({ email }) =>
    requestReset({ passwordResetRequest: { email } })
      .unwrap()
      .then(() => navigation.navigate('ResetPassword', { email }))
      .catch(showError),
  );

  return (
    <ScrollScreen header={<TopBar />}>
      <FormIntro
        picture="key"
        title={t('auth.forgot.title')}
        message={t('auth.forgot.message')}
      />
      <EmailField
        control={control}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton
        label={t('auth.forgot.submit')}
        formState={formState}
        onPress={submit}
      />
    </ScrollScreen>
  );
}
