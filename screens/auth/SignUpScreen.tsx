import { zodResolver } from '@hookform/resolvers/zod';
import UserRound from 'lucide-react-native/icons/user-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { EmailField } from '../../components/EmailField';
import { PageIntro } from '../../components/PageIntro';
import { PasswordField } from '../../components/PasswordField';
import { PictureScene } from '../../components/PictureScene';
import { ScrollScreen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLanguage } from '../../hooks/useLanguage';
import { useShowFormError } from '../../hooks/useShowFormError';
import { useSignUpMutation } from '../../services/api/generated';
import {
  emailSchema,
  nameSchema,
  newPasswordSchema,
} from '../../utils/validation';
import { LegalLinks } from './LegalLinks';
import { useStartSession } from './useStartSession';

const schema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const isShortScreen = useIsShortScreen();
  const [signUp] = useSignUpMutation();
  const startSession = useStartSession();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const showError = useShowFormError(setError, { email_taken: 'email' });
  const submit = handleSubmit(values =>
    signUp({ signUpRequest: { ...values, language } })
      .unwrap()
      .then(startSession)
      .catch(showError),
  );

  return (
    <ScrollScreen header={<TopBar />}>
      {!isShortScreen && (
        <PictureScene
          picture="basket"
          sidePictures={[
            'baguette_bread',
            'red_apple',
            'carrot',
            'glass_of_milk',
          ]}
          tone="warning"
          height={140}
          className="rounded-card"
        />
      )}
      <PageIntro
        title={t('auth.createAccount')}
        message={t('auth.signUpHint')}
      />
      <TextField
        control={control}
        name="displayName"
        label={t('auth.name')}
        icon={UserRound}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton
        label={t('auth.signUp')}
        formState={formState}
        onPress={submit}
      />
      <LegalLinks />
    </ScrollScreen>
  );
}
