import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectProfile } from '../../store/account';
import { OfferList } from './OfferList';
import { PaywallHeader } from './PaywallHeader';
import { PaywallLinks } from './PaywallLinks';
import { PlanBenefits } from './PlanBenefits';
import { PurchaseSuccess } from './PurchaseSuccess';
import { useOffers } from './useOffers';
import { usePurchases, type PurchaseOutcome } from './usePurchases';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { reason } = route.params;
  const isShortScreen = useIsShortScreen();
  const isTextLarge = useIsTextLarge();
  const topInset = useSafeAreaInsets().top;
  const { tier } = useAppSelector(selectProfile);
  const { status, offers, loadOffers } = useOffers();
  const { pendingAction, purchase, restore } = usePurchases();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [selectedTier, setSelectedTier] = useState(
    reason === 'family' || tier !== 'free' ? 'family' : 'premium',
  );
  const selectedOffer =
    offers.find(offer => offer.tier === selectedTier) ?? offers[0];

  async function showOutcome(action: Promise<PurchaseOutcome>): Promise<void> {
    setOutcome(null);
    setOutcome(await action);
  }

  if (outcome?.tone === 'success') {
    return <PurchaseSuccess title={outcome.message} />;
  }

  const benefits = <PlanBenefits hasFamily={reason === 'family'} />;
  const links = (
    <PaywallLinks
      pendingAction={pendingAction}
      onRestore={() => showOutcome(restore())}
    />
  );
  const footer = (
    <>
      {outcome && (
        <Notice
          icon={outcome.tone === 'info' ? Info : CircleAlert}
          tone={outcome.tone}
          message={outcome.message}
        />
      )}
      {selectedOffer && (
        <Button
          label={t(`paywall.continue.${selectedOffer.tier}`)}
          isLoading={pendingAction === 'purchase'}
          isDisabled={pendingAction !== null || selectedOffer.tier === tier}
          onPress={() => showOutcome(purchase(selectedOffer))}
        />
      )}
      {status === 'unreachable' && (
        <Button label={t('common.retry')} onPress={loadOffers} />
      )}
      {status === 'unavailable' && (
        <Button
          variant="secondary"
          label={t('paywall.notNow')}
          onPress={navigation.goBack}
        />
      )}
      {!isTextLarge && links}
    </>
  );

  return (
    <View className="flex-1">
      <ScrollScreen footer={footer}>
        <PaywallHeader reason={reason} />
        {/* On a short screen the offers come first, so that a price is in view. */}
        {!isShortScreen && benefits}
        <OfferList
          status={status}
          offers={offers}
          selectedOffer={selectedOffer}
          onSelect={offer => setSelectedTier(offer.tier)}
        />
        {isShortScreen && benefits}
        {isTextLarge && links}
      </ScrollScreen>
      <View className="absolute right-page mt-2" style={{ top: topInset }}>
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}
