import type { Recipe, RecipeIngredient } from '../services/api/generated';

export function buildIngredient(
  fields: Partial<RecipeIngredient> = {},
): RecipeIngredient {
  return {
    foodId: 'egg',
    name: 'Eggs',
    picture: 'egg',
    quantity: 2,
    unit: 'piece',
    stockedServings: 4,
    isInPantry: true,
    isAssumed: false,
    isOptional: false,
    isExpiring: false,
    isAvoided: false,
    ...fields,
  };
}

export function buildRecipe(fields: Partial<Recipe> = {}): Recipe {
  return {
    id: 'omelette',
    title: 'Omelette',
    picture: 'cooking',
    dishType: 'eggs',
    minutes: 10,
    servings: 2,
    maxServings: 12,
    ingredients: [buildIngredient()],
    mainFoodPictures: ['egg'],
    steps: ['Beat the eggs.', 'Fry them.'],
    nutrition: { kcal: 150, proteinG: 12, fatG: 11, carbsG: 1, saltG: 0.6 },
    healthNotes: [],
    isGenerated: false,
    ...fields,
  };
}
