import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { FoodPicture } from '../../components/FoodPicture';
import { Section } from '../../components/Section';
import { useLanguage } from '../../hooks/useLanguage';
import { usePantryActions } from '../../hooks/usePantryActions';
import { useAppSelector } from '../../hooks/useStore';
import { selectFoodsById } from '../../store/catalog';
import { selectActiveItems } from '../../store/pantry';
import { getFoodName, STAPLE_FOOD_IDS } from '../../utils/foodSearch';
import { createDraft } from '../../utils/pantryDraft';

/** What a household typically holds of the staples that are counted by the piece. */
const TYPICAL_QUANTITIES: Partial<Record<string, number>> = {
  egg: 6,
  onion: 3,
  tomato: 4,
  banana: 5,
};

/** One-tap additions, offered while the pantry is nearly empty. */
export function StapleChips() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { addItem } = usePantryActions();
  const foodsById = useAppSelector(selectFoodsById);
  const items = useAppSelector(selectActiveItems);
  if (items.length >= STAPLE_FOOD_IDS.length || foodsById.size === 0) {
    return null;
  }

  const foods = STAPLE_FOOD_IDS.filter(
    id => !items.some(item => item.foodId === id),
  ).flatMap(id => foodsById.get(id) ?? []);
  return (
    <Section
      title={t(items.length === 0 ? 'home.staples' : 'home.moreStaples')}
    >
      <View className="flex-row flex-wrap gap-2">
        {foods.map(food => {
          const name = getFoodName(food, language);
          return (
            <Chip
              key={food.id}
              label={name}
              leading={<FoodPicture foodId={food.id} size={22} />}
              onPress={() =>
                addItem(
                  createDraft(
                    { name, quantity: TYPICAL_QUANTITIES[food.id] },
                    food,
                  ),
                )
              }
            />
          );
        })}
      </View>
    </Section>
  );
}
