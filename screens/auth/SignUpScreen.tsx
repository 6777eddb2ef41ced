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
import { useSignUpMutation } from '../../services/api/generated';
import {
  emailSchema,
  nameSchema,
  newPasswordSchema,
} from '../../utils/validation';
import { LegalLinks } from './LegalLinks';
import { useSignInSubmit } from './useSignInSubmit';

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
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { control, formState, setFocus } = form;
  const submit = useSignInSubmit(
    form,
    values => signUp({ signUpRequest: { ...values, language } }).unwrap(),
    { email_taken: 'email' },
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
        onSubmitEditing={submit}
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
