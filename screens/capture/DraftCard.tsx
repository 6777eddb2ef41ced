import clsx from 'clsx';
import type { TFunction } from 'i18next';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FoodTile } from '../../components/FoodPicture';
import { IconButton } from '../../components/IconButton';
import { RowContent } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useExpiryLabel } from '../../hooks/useExpiryLabel';
import { useFormat } from '../../hooks/useFormat';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import type { HeldAmounts, ReviewRow } from './reviewRows';

export function formatSourceTexts(
  { draft, sourceTexts }: ReviewRow,
  t: TFunction,
): string {
  const key = draft.source === 'voice' ? 'heardAs' : 'readAs';
  return sourceTexts
    .map(text => t(`capture.review.${key}`, { text }))
    .join('\n');
}

interface DraftCardProps {
  row: ReviewRow;
  heldAmounts?: HeldAmounts;
  onPress(): void;
  onRemove(): void;
}

export function DraftCard({
  row,
  heldAmounts,
  onPress,
  onRemove,
}: DraftCardProps) {
  const { t } = useTranslation();
  const { draft, certainty, sourceTexts } = row;
  const { formatQuantity, formatDate } = useFormat();
  const expiryLabel = useExpiryLabel(draft);
  const isShortScreen = useIsShortScreen();
  const isTextLarge = useIsTextLarge();
  const isDoubtful = certainty === 'doubtful';
  const details = [
    formatQuantity(draft.quantity, draft.unit),
    t(`pantry.location.${draft.location}`),
    draft.expiryDate ? formatDate(draft.expiryDate) : t('common.noDate'),
  ].map(detail => detail.replace(/ /g, '\u00a0'));
  const badge = certainty && (
    <Badge
      label={t(`capture.review.${certainty}`)}
      tone={isDoubtful ? 'warning' : 'success'}
    />
  );

  return (
    <Card
      className={clsx(
        'flex-row items-center border',
        isDoubtful ? 'border-warning' : 'border-transparent',
      )}
    >
      <Touchable
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5"
      >
        <FoodTile foodId={draft.foodId} size={isShortScreen ? 40 : 48} />
        <RowContent detail={!isShortScreen && badge}>
          <View
            className={clsx(
              'flex-row items-center justify-between gap-x-2',
              isTextLarge && 'flex-wrap',
            )}
          >
            <Typography variant="label" numberOfLines={3} className="shrink">
              {draft.name}
            </Typography>
            {isShortScreen && badge}
          </View>
          <Typography variant="caption" color="foreground-muted">
            {details.join(' · ')}
          </Typography>
          {isDoubtful && sourceTexts.length > 0 && (
            <Typography variant="caption" color="foreground-muted">
              {formatSourceTexts(row, t)}
            </Typography>
          )}
          {expiryLabel?.urgency === 'expired' && (
            <Typography variant="captionStrong" color="danger">
              {expiryLabel.text}
            </Typography>
          )}
          {heldAmounts && (
            <Typography variant="captionStrong" color="info">
              {t('capture.review.held', {
                amount: [...heldAmounts]
                  .map(([unit, quantity]) => formatQuantity(quantity, unit))
                  .join(' + '),
              })}
            </Typography>
          )}
        </RowContent>
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        label={t('capture.review.remove', { name: draft.name })}
        onPress={onRemove}
      />
    </Card>
  );
}
