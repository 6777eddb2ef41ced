import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { EmptyView } from '../../components/EmptyView';
import { FoodPicture } from '../../components/FoodPicture';
import { SkeletonRows } from '../../components/Skeleton';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectFoodsById } from '../../store/catalog';
import { selectIsContainerLoading } from '../../store/sync/selectors';
import { getFoodName, STAPLE_FOOD_IDS } from '../../utils/foodSearch';
import { useListActions } from './useListActions';

export function EmptyList({
  listId,
  isReadOnly,
}: {
  listId: string;
  isReadOnly: boolean;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { addEntry } = useListActions(listId);
  const foodsById = useAppSelector(selectFoodsById);
  const isLoading = useAppSelector(state =>
    selectIsContainerLoading(state, listId),
  );
  if (isLoading) {
    return (
      <View className="px-page pt-4">
        <SkeletonRows />
      </View>
    );
  }

  const staples = STAPLE_FOOD_IDS.flatMap(id => foodsById.get(id) ?? []).map(
    food => ({
      name: getFoodName(food, language),
      foodId: food.id,
      quantity: null,
      unit: null,
    }),
  );
  return (
    <View className="px-page pt-2">
      <EmptyView
        picture="shopping_cart"
        tone="success"
        title={t('shopping.empty.title')}
        message={t(isReadOnly ? 'errors.read_only' : 'shopping.empty.message')}
      >
        {!isReadOnly && (
          <View className="-mx-2 flex-row flex-wrap justify-center gap-2">
            {staples.map(entry => (
              <Chip
                key={entry.foodId}
                label={entry.name}
                leading={<FoodPicture foodId={entry.foodId} size={22} />}
                onPress={() => addEntry(entry)}
              />
            ))}
          </View>
        )}
      </EmptyView>
    </View>
  );
}
