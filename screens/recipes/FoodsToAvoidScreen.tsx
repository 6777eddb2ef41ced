import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ErrorView } from '../../components/ErrorView';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen';
import { LabelledGroup } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { Toggle } from '../../components/Toggle';
import { TopBar } from '../../components/TopBar';
import englishMessages from '../../locales/en/recipes.json';
import type { Allergen } from '../../services/api/generated';
import { AvoidedFoodPicker } from './AvoidedFoodPicker';
import { useFoodsToAvoid } from './useFoodsToAvoid';

const ALLERGENS = Object.keys(englishMessages.allergen) as Allergen[];

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [value, ...values];
}

export function FoodsToAvoidScreen() {
  const { t } = useTranslation();
  const { foods, error, refetch, changeFoods } = useFoodsToAvoid();
  const header = <TopBar title={t('recipes.avoid.title')} />;

  if (!foods) {
    return (
      <ScrollScreen header={header}>
        {error ? (
          <ErrorView error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows />
        )}
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen header={header}>
      <Notice icon={Info} tone="info" message={t('recipes.avoid.message')} />
      <LabelledGroup label={t('recipes.avoid.foods')}>
        <AvoidedFoodPicker
          foodIds={foods.foodIds}
          onToggle={foodId =>
            changeFoods({
              ...foods,
              foodIds: toggleValue(foods.foodIds, foodId),
            })
          }
        />
      </LabelledGroup>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Leaf} tone="success" />}
          title={t('recipes.avoid.vegetarian')}
          subtitle={t('recipes.avoid.vegetarianHint')}
          trailing={
            <Toggle
              label={t('recipes.avoid.vegetarian')}
              value={foods.isVegetarian}
              onChange={isVegetarian => changeFoods({ ...foods, isVegetarian })}
            />
          }
        />
      </RowGroup>
      <LabelledGroup label={t('recipes.avoid.allergens')}>
        <View className="flex-row flex-wrap gap-2">
          {ALLERGENS.map(allergen => (
            <Chip
              key={allergen}
              role="checkbox"
              label={t(`recipes.allergen.${allergen}`)}
              isSelected={foods.allergens.includes(allergen)}
              onPress={() =>
                changeFoods({
                  ...foods,
                  allergens: toggleValue(foods.allergens, allergen),
                })
              }
            />
          ))}
        </View>
      </LabelledGroup>
    </ScrollScreen>
  );
}
