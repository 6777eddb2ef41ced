import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod/mini';

import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { FieldError } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { PictureScene } from '../../components/PictureScene';
import { ScrollScreen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { useLogInMutation } from '../../services/api/generated';
import { currentPasswordSchema, emailSchema } from '../../utils/validation';
import { useAuthentication } from './useAuthentication';

const schema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasExpired = useAppSelector(
    state => state.session.status === 'expired',
  );
  const [logIn] = useLogInMutation();
  const { authenticate, errorMessage } = useAuthentication();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit(logInRequest =>
    authenticate(logIn({ logInRequest }).unwrap()),
  );

  return (
    <ScrollScreen isFullBleed>
      <PictureScene
        picture="tomato"
        sidePictures={['carrot', 'avocado', 'broccoli', 'lemon']}
        tone="primary"
        height={200}
        topInset={insets.top}
        className="-mx-page"
      />
      <View className="items-center">
        <Typography role="heading" variant="display">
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
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      {errorMessage && <FieldError message={errorMessage} />}
      <Button
        label={t('auth.signIn')}
        isLoading={formState.isSubmitting}
        onPress={submit}
      />
      <View className="flex-row flex-wrap items-center justify-center gap-x-1">
        <Typography color="foreground-muted">{t('auth.newHere')}</Typography>
        <TextButton
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </ScrollScreen>
  );
}
