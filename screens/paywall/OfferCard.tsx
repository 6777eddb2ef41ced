import clsx from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import type { Offer } from '../../services/types';
import { SHADOWS } from '../../theme/effects';

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  isCurrent: boolean;
  onSelect(): void;
}

export function OfferCard({
  offer,
  isSelected,
  isCurrent,
  onSelect,
}: OfferCardProps) {
  const { t } = useTranslation();
  const color = isSelected ? 'background' : 'foreground';
  const captionColor = isSelected ? 'background' : 'foreground-muted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={SHADOWS.card}
      className={clsx(
        'flex-row items-center gap-3 rounded-card p-4',
        isSelected ? 'bg-foreground' : 'bg-surface',
      )}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? 'primary-inverse' : 'foreground-muted'}
      />
      <View className="flex-1">
        <Typography variant="title" color={color}>
          {t(`common.tier.${offer.tier}`)}
        </Typography>
        <Typography variant="caption" color={captionColor}>
          {t(
            isCurrent
              ? 'paywall.currentPlan'
              : `paywall.audience.${offer.tier}`,
          )}
        </Typography>
      </View>
      <View className="items-end">
        <Typography variant="title" color={color}>
          {offer.price}
        </Typography>
        <Typography variant="caption" color={captionColor}>
          {t('paywall.perMonth')}
        </Typography>
      </View>
    </Touchable>
  );
}
