import { buildIngredient, buildRecipe } from '../../test-utils/recipes';
import {
  countIngredients,
  getIngredientStatus,
  scaleAmount,
} from './ingredients';

describe('getIngredientStatus at 4 servings', () => {
  test.each([
    [{ stockedServings: 4 }, 'have'],
    [{ stockedServings: 3 }, 'short'],
    [{ stockedServings: 0, isInPantry: false }, 'missing'],
    [{ stockedServings: 3, isOptional: true }, 'optional'],
    [{ stockedServings: 12, isAssumed: true }, 'assumed'],
    [{ stockedServings: 12, isAvoided: true }, 'avoided'],
  ])('%j is %s', (fields, expected) => {
    expect(getIngredientStatus(buildIngredient(fields), 4)).toBe(expected);
  });
});

test('countIngredients leaves out assumed foods', () => {
  const ingredients = [
    buildIngredient({ isExpiring: true }),
    buildIngredient({ stockedServings: 0 }),
    buildIngredient({ isAssumed: true }),
  ];

  expect(countIngredients(buildRecipe({ ingredients }))).toEqual({
    haveCount: 1,
    missingCount: 1,
    expiringCount: 1,
  });
});

describe('scaleAmount', () => {
  test.each([
    [3, 'piece', 1.5, 4.5, 'piece'],
    [0.25, 'piece', 0.25, 0.25, 'piece'],
    [250, 'g', 1 / 3, 85, 'g'],
    [15, 'g', 0.5, 8, 'g'],
    [0.25, 'tsp', 0.5, 1, 'pinch'],
    [1, 'tbsp', 0.25, 0.75, 'tsp'],
  ] as const)(
    '%d %s times %d is %d %s',
    (quantity, unit, scale, expectedQuantity, expectedUnit) => {
      expect(scaleAmount(buildIngredient({ quantity, unit }), scale)).toEqual({
        quantity: expectedQuantity,
        unit: expectedUnit,
      });
    },
  );

  test('counts garlic in cloves', () => {
    expect(scaleAmount(buildIngredient({ foodId: 'garlic' }), 1).unit).toBe(
      'clove',
    );
  });
});
