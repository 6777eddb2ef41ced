import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { FoodTile } from '../../components/FoodPicture';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { SharedBadge } from '../../components/SharedBadge';
import { SyncNotices } from '../../components/SyncNotices';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import type { PantryItem } from '../../services/api/generated';
import { selectPantryId } from '../../store/account';

/** Replaces the item form while the pantry cannot be edited. */
export function ReadOnlyItem({ item }: { item: PantryItem }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  const pantryId = useAppSelector(selectPantryId);
  return (
    <ScrollScreen header={<TopBar />}>
      <View className="flex-row items-center gap-4">
        <FoodTile foodId={item.foodId} size={80} />
        <View className="flex-1 gap-2">
          <Typography role="heading" variant="headline">
            {item.name}
          </Typography>
          <SharedBadge containerId={pantryId} />
        </View>
      </View>
      <RowGroup>
        <ListRow
          title={t('common.quantity')}
          value={formatQuantity(item.quantity, item.unit)}
        />
        <ListRow
          title={t('pantry.form.location')}
          value={t(`pantry.location.${item.location}`)}
        />
        <ListRow
          title={t(
            item.isExpiryEstimated && item.expiryDate
              ? 'pantry.form.expiresEstimated'
              : 'pantry.form.expires',
          )}
          value={
            item.expiryDate
              ? formatDate(item.expiryDate, 'weekday')
              : t('common.noDate')
          }
        />
        {item.barcode && (
          <ListRow title={t('pantry.form.barcode')} value={item.barcode} />
        )}
      </RowGroup>
      <SyncNotices containerId={pantryId} />
    </ScrollScreen>
  );
}
