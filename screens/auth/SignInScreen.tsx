import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod/mini';

import { EmailField } from '../../components/EmailField';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { PictureScene } from '../../components/PictureScene';
import { ScrollScreen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { useLogInMutation } from '../../services/api/generated';
import { getTextStyle } from '../../theme/typography';
import { currentPasswordSchema, emailSchema } from '../../utils/validation';
import { LegalLinks } from './LegalLinks';
import { SocialSignInButtons } from './SocialSignInButtons';
import { useSignInSubmit } from './useSignInSubmit';

const schema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

/** The name is in Latin letters, so it keeps its typeface in every language. */
const WORDMARK_STYLE = {
  ...getTextStyle('display', 'en'),
  fontWeight: 'normal',
} as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isTextLarge = useIsTextLarge();
  const hasExpired = useAppSelector(
    state => state.session.status === 'expired',
  );
  const [logIn] = useLogInMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const { control, formState, getValues, setFocus } = form;
  const submit = useSignInSubmit(
    form,
    logInRequest => logIn({ logInRequest }).unwrap(),
    { invalid_credentials: 'password' },
  );

  return (
    <ScrollScreen isFullBleed>
      <PictureScene
        picture="tomato"
        sidePictures={['carrot', 'avocado', 'broccoli', 'lemon']}
        tone="primary"
        height={isShortScreen ? 96 : 160}
        topInset={insets.top}
        className="-mx-page"
      />
      <View className="items-center">
        <Typography role="heading" variant="display" style={WORDMARK_STYLE}>
          {t('common.appName')}
        </Typography>
        <Typography color="foreground-muted" className="text-center">
          {t('auth.tagline')}
        </Typography>
      </View>
      {hasExpired && (
        <Notice icon={Info} tone="info" message={t('auth.sessionExpired')} />
      )}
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
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <TextButton
        label={t('auth.forgot.link')}
        onPress={() =>
          navigation.navigate('ForgotPassword', { email: getValues('email') })
        }
        className={isTextLarge ? 'self-end' : '-my-4 self-end'}
      />
      <SubmitButton
        label={t('auth.signIn')}
        formState={formState}
        onPress={submit}
      />
      <SocialSignInButtons />
      <View className="-my-3 flex-row flex-wrap items-center justify-center gap-x-1">
        <Typography color="foreground-muted">{t('auth.newHere')}</Typography>
        <TextButton
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
      <LegalLinks />
    </ScrollScreen>
  );
}
