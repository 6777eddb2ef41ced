import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryBadge } from '../../components/ExpiryBadge';
import { FoodTile } from '../../components/FoodPicture';
import { RowContent } from '../../components/RowContent';
import { SwipeRow, type SwipeAction } from '../../components/SwipeRow';
import { Typography } from '../../components/Typography';
import { UnsentMark } from '../../components/UnsentMark';
import { useFormat } from '../../hooks/useFormat';
import { usePantryActions } from '../../hooks/usePantryActions';
import type { PantryItem } from '../../services/api/generated';

export const PantryItemRow = memo(function PantryItemRowContent({
  item,
  isReadOnly,
}: {
  item: PantryItem;
  isReadOnly: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormat();
  const { archiveItem } = usePantryActions();
  const actions: SwipeAction[] = [
    {
      label: t('pantry.tossed'),
      icon: Trash,
      backgroundClass: 'bg-foreground-muted',
      onPress: () => archiveItem(item, 'discarded'),
    },
    {
      label: t('pantry.used'),
      icon: Check,
      backgroundClass: 'bg-success',
      onPress: () => archiveItem(item, 'used'),
    },
  ];

  return (
    <SwipeRow
      itemId={item.id}
      actions={isReadOnly ? [] : actions}
      onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
    >
      <FoodTile foodId={item.foodId} size={48} />
      <RowContent detail={<ExpiryBadge expiry={item} />}>
        <Typography variant="label" numberOfLines={2}>
          {item.name}
        </Typography>
        <Typography
          variant="caption"
          color="foreground-muted"
        >{`${formatQuantity(item.quantity, item.unit)} · ${t(`pantry.location.${item.location}`)}`}</Typography>
      </RowContent>
      <UnsentMark itemId={item.id} />
    </SwipeRow>
  );
});
