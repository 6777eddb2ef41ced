import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import type { PurchaseAction } from './usePurchases';

interface PaywallLinksProps {
  pendingAction: PurchaseAction | null;
  onRestore(): void;
}

/** The links that the stores require beside a subscription offer. */
export function PaywallLinks({ pendingAction, onRestore }: PaywallLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="-my-1 flex-row flex-wrap justify-center gap-x-4">
      <TextButton
        variant="caption"
        color="foreground-muted"
        label={t(
          pendingAction === 'restore'
            ? 'paywall.restoring'
            : 'paywall.restoreShort',
        )}
        isDisabled={pendingAction !== null}
        onPress={onRestore}
      />
      {(['terms', 'privacy'] as const).map(document => (
        <TextButton
          key={document}
          variant="caption"
          color="foreground-muted"
          label={t(`paywall.${document}`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </View>
  );
}
