import type {
  Recipe,
  RecipeIngredient,
  RecipeUnit,
} from '../../services/api/generated';

export type IngredientStatus =
  'avoided' | 'assumed' | 'have' | 'optional' | 'short' | 'missing';

export interface Amount {
  quantity: number;
  unit: RecipeUnit | 'clove' | 'pinch';
}

const MAX_PINCH_TEASPOONS = 0.2;
const TEASPOONS_PER_TABLESPOON = 3;

export function isMissing(
  ingredient: RecipeIngredient,
  servings: number,
): boolean {
  return !ingredient.isOptional && ingredient.stockedServings < servings;
}

export function getIngredientStatus(
  ingredient: RecipeIngredient,
  servings: number,
): IngredientStatus {
  if (ingredient.isAvoided) {
    return 'avoided';
  }
  if (ingredient.isAssumed) {
    return 'assumed';
  }
  if (isMissing(ingredient, servings)) {
    return ingredient.isInPantry ? 'short' : 'missing';
  }
  return ingredient.stockedServings < servings ? 'optional' : 'have';
}

export const hasAvoidedFood = ({ ingredients }: Recipe) =>
  ingredients.some(ingredient => ingredient.isAvoided);

/** Counts ingredients at the recipe's own servings. Water, salt, pepper and oil are not counted. */
export function countIngredients({ ingredients, servings }: Recipe) {
  const counted = ingredients.filter(ingredient => !ingredient.isAssumed);
  const missingCount = counted.filter(ingredient =>
    isMissing(ingredient, servings),
  ).length;
  return {
    haveCount: counted.length - missingCount,
    missingCount,
    expiringCount: counted.filter(ingredient => ingredient.isExpiring).length,
  };
}

const roundToStep = (quantity: number, step: number) =>
  Math.max(step, Math.round(quantity / step) * step);

/** Multiplies the amount by `scale`, and rounds it to what a cook can measure. */
export function scaleAmount(
  { foodId, quantity, unit }: RecipeIngredient,
  scale: number,
): Amount {
  const scaled = quantity * scale;
  if (unit === 'g' || unit === 'ml') {
    return { quantity: roundToStep(scaled, scaled < 50 ? 1 : 5), unit };
  }
  if (unit === 'tsp' && scaled < MAX_PINCH_TEASPOONS) {
    return { quantity: 1, unit: 'pinch' };
  }
  if (unit === 'tbsp' && scaled < 0.5) {
    return {
      quantity: roundToStep(scaled * TEASPOONS_PER_TABLESPOON, 0.25),
      unit: 'tsp',
    };
  }
  // The catalog counts garlic in cloves.
  return {
    quantity: roundToStep(scaled, 0.25),
    unit: foodId === 'garlic' && unit === 'piece' ? 'clove' : unit,
  };
}
