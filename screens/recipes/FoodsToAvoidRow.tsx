import { useNavigation } from '@react-navigation/native';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFoodIndex } from '../../hooks/useFoodIndex';
import { useLanguage } from '../../hooks/useLanguage';
import { getFoodName } from '../../utils/foodSearch';
import { useFoodsToAvoid } from './useFoodsToAvoid';

/** The Settings row, with a summary such as "Peanuts +2". */
export function FoodsToAvoidRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const foodIndex = useFoodIndex();
  const { foods } = useFoodsToAvoid();
  const names = [
    ...(foods?.isVegetarian ? [t('recipes.avoid.vegetarian')] : []),
    ...(foods?.allergens ?? []).map(allergen =>
      t(`recipes.allergen.${allergen}`),
    ),
    ...(foods?.foodIds ?? [])
      .flatMap(foodId => foodIndex.get(foodId) ?? [])
      .map(({ food }) => getFoodName(food, language)),
  ];

  return (
    <ListRow
      leading={<IconTile icon={WheatOff} tone="primary" />}
      title={t('recipes.avoid.title')}
      value={names.length > 1 ? `${names[0]} +${names.length - 1}` : names[0]}
      onPress={() => navigation.navigate('FoodsToAvoid')}
    />
  );
}
