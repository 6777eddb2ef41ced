import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { ScrollScreen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TopBar } from '../../components/TopBar';
import { useShowFormError } from '../../hooks/useShowFormError';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import {
  useSendVerificationCodeMutation,
  useVerifyEmailMutation,
  type Profile,
} from '../../services/api/generated';
import { showToast } from '../../services/toast';
import { profileReceived, selectProfile } from '../../store/account';
import { FormIntro } from './FormIntro';
import { mailedCodeSchema } from './mailedCode';
import { MailedCodeField } from './MailedCodeField';
import { ResendCodeButton } from './ResendCodeButton';

const schema = z.object({ code: mailedCodeSchema });

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email } = useAppSelector(selectProfile);
  const [sendCode] = useSendVerificationCodeMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const showError = useShowFormError(setError, { invalid_code: 'code' });

  function finishVerification(profile: Profile): void {
    dispatch(profileReceived(profile));
    showToast(t('auth.verify.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submit = handleSubmit(emailVerification =>
    verifyEmail({ emailVerification })
      .unwrap()
      .then(finishVerification)
      .catch(showError),
  );

  return (
    <ScrollScreen header={<TopBar />}>
      <FormIntro
        picture="envelope"
        tone="info"
        title={t('auth.verify.title')}
        message={t('auth.verify.message', { email })}
      />
      <MailedCodeField
        control={control}
        name="code"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton
        label={t('auth.verify.submit')}
        formState={formState}
        onPress={submit}
      />
      <ResendCodeButton onSend={() => sendCode().unwrap()} />
    </ScrollScreen>
  );
}
