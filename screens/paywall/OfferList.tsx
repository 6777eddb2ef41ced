import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../hooks/useStore';
import type { Offer } from '../../services/types';
import { selectProfile } from '../../store/account';
import { OfferCard } from './OfferCard';
import type { OffersState } from './useOffers';

interface OfferListProps extends OffersState {
  selectedOffer: Offer | undefined;
  onSelect(offer: Offer): void;
}

export function OfferList({
  status,
  offers,
  selectedOffer,
  onSelect,
}: OfferListProps) {
  const { t } = useTranslation();
  const { tier } = useAppSelector(selectProfile);

  if (status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock className="h-16" />
        <SkeletonBlock className="h-16" />
      </Skeleton>
    );
  }
  if (status !== 'ready') {
    return (
      <Notice
        icon={Info}
        tone="warning"
        message={t(`paywall.store.${status}`)}
      />
    );
  }
  return (
    <View className="gap-3">
      <View role="radiogroup" className="gap-2.5">
        {offers.map(offer => (
          <OfferCard
            key={offer.id}
            offer={offer}
            isSelected={offer === selectedOffer}
            isCurrent={offer.tier === tier}
            onSelect={() => onSelect(offer)}
          />
        ))}
      </View>
      <Typography
        variant="caption"
        color="foreground-muted"
        className="text-center"
      >
        {t('paywall.renewalTerms')}
      </Typography>
    </View>
  );
}
