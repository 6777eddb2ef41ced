import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '../../components/Field';
import { Typography } from '../../components/Typography';
import { useServices } from '../../hooks/useRuntime';
import { ProviderButton } from './ProviderButton';
import { useSocialSignIn } from './useSocialSignIn';

/** Renders nothing in a build that has no provider. */
export function SocialSignInButtons() {
  const { t } = useTranslation();
  const { providers } = useServices().socialSignIn;
  const { signInWith, pendingProvider, errorMessage } = useSocialSignIn();

  if (providers.length === 0) {
    return null;
  }
  return (
    <View className="-mt-2 gap-2">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Typography variant="caption" color="foreground-muted">
          {t('auth.or')}
        </Typography>
        <View className="h-px flex-1 bg-border" />
      </View>
      {errorMessage && <FieldError message={errorMessage} />}
      {providers.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={pendingProvider === provider}
          isDisabled={pendingProvider !== null}
          onPress={() => signInWith(provider)}
        />
      ))}
    </View>
  );
}
