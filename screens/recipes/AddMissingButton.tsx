import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../hooks/useStore';
import type { Recipe } from '../../services/api/generated';
import { selectListedFoodIds } from '../../store/recipeSelectors';
import { isMissing } from './ingredients';
import { useAddMissing } from './useAddMissing';

export function AddMissingButton({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}) {
  const { t } = useTranslation();
  const { addMissing, isAdding } = useAddMissing(recipe, servings);
  const listedFoodIds = useAppSelector(state =>
    selectListedFoodIds(state, recipe.id),
  );
  const missingIngredients = recipe.ingredients.filter(ingredient =>
    isMissing(ingredient, servings),
  );
  const unlistedCount = missingIngredients.filter(
    ingredient => !listedFoodIds.has(ingredient.foodId),
  ).length;

  if (missingIngredients.length === 0) {
    return null;
  }
  return unlistedCount > 0 ? (
    <TextButton
      label={t('recipes.detail.addMissing', { count: unlistedCount })}
      isDisabled={isAdding}
      onPress={addMissing}
    />
  ) : (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Check} size={18} color="success" />
      <Typography variant="label" color="success">
        {t('recipes.detail.allListed')}
      </Typography>
    </View>
  );
}
