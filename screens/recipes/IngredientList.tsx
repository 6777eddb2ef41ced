import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { Picture, resolvePictureName } from '../../components/Picture';
import { RowContent } from '../../components/RowContent';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import type { Recipe, RecipeIngredient } from '../../services/api/generated';
import { selectListedFoodIds } from '../../store/recipeSelectors';
import type { Tone } from '../../theme/colors';
import { getFractionValues } from '../../utils/format';
import {
  getIngredientStatus,
  isMissing,
  scaleAmount,
  type IngredientStatus,
} from './ingredients';

const STATUS_TONES: Record<IngredientStatus | 'listed', Tone> = {
  avoided: 'danger',
  assumed: 'neutral',
  have: 'success',
  optional: 'neutral',
  short: 'warning',
  missing: 'primary',
  listed: 'info',
};

export function IngredientList({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const language = useLanguage();
  const listedFoodIds = useAppSelector(state =>
    selectListedFoodIds(state, recipe.id),
  );

  function formatAmount(ingredient: RecipeIngredient): string {
    const { quantity, unit } = scaleAmount(
      ingredient,
      servings / recipe.servings,
    );
    const values = getFractionValues(quantity, language);
    return unit === 'tsp' ||
      unit === 'tbsp' ||
      unit === 'clove' ||
      unit === 'pinch'
      ? t(`recipes.amount.${unit}`, values)
      : t(`units.amount.${unit}`, values);
  }

  return (
    <RowGroup>
      {recipe.ingredients.map((ingredient, index) => {
        const isListed =
          !ingredient.isAvoided &&
          isMissing(ingredient, servings) &&
          listedFoodIds.has(ingredient.foodId);
        const status = isListed
          ? 'listed'
          : getIngredientStatus(ingredient, servings);
        return (
          <View
            key={index}
            accessible
            className="min-h-touch flex-row items-center gap-2.5 py-2"
          >
            <Picture name={resolvePictureName(ingredient.picture)} size={26} />
            <RowContent
              detail={
                <Badge
                  tone={STATUS_TONES[status]}
                  label={t(`recipes.status.${status}`)}
                />
              }
            >
              <View
                className={
                  isShortScreen
                    ? 'items-start'
                    : 'flex-row flex-wrap items-center justify-between gap-x-2'
                }
              >
                <Typography variant="label" className="shrink">
                  {ingredient.name}
                </Typography>
                <Typography variant="caption" color="foreground-muted">
                  {formatAmount(ingredient)}
                </Typography>
              </View>
            </RowContent>
          </View>
        );
      })}
    </RowGroup>
  );
}
