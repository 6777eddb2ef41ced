import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FoodTile } from '../../components/FoodPicture';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveItems } from '../../store/pantry';

const MAX_PREVIEW_ITEMS = 5;

interface MergeSheetProps extends SheetControlProps {
  onChoose(shouldMerge: boolean): void;
}

export function MergeSheet({ onChoose, ...props }: MergeSheetProps) {
  const { t } = useTranslation();
  const items = useAppSelector(selectActiveItems);
  const count = items.length;
  return (
    <Sheet {...props} title={t('family.merge.title')}>
      <View className="flex-row gap-2">
        {items.slice(0, MAX_PREVIEW_ITEMS).map(item => (
          <FoodTile key={item.id} foodId={item.foodId} size={48} />
        ))}
      </View>
      <Typography color="foreground-muted">
        {t('family.merge.message')}
      </Typography>
      <View className="gap-2">
        <Button
          label={t('family.merge.confirm', { count })}
          onPress={() => onChoose(true)}
        />
        <Button
          variant="secondary"
          label={t('family.merge.decline')}
          onPress={() => onChoose(false)}
        />
      </View>
    </Sheet>
  );
}
