import { createFood, MILK } from '../test-utils/factories';
import {
  buildFoodIndex,
  findFoodByName,
  findFoodIdAfterRename,
  searchFoods,
} from './foodSearch';

const foods = [
  createFood('mint', { names: { en: 'Mint' } }),
  createFood('oat_milk', { names: { en: 'Oat milk' } }),
  createFood('bread', { names: { en: 'Bread', fr: 'Pain' } }),
  createFood('cookie', {
    names: { en: 'Cookies', fr: 'Cookies' },
    aliases: { en: ['biscuit'] },
  }),
  createFood('sponge_cake', { names: { fr: 'Biscuit' } }),
  MILK,
];

const searchIds = (text, language = 'en') =>
  searchFoods(buildFoodIndex(foods, language), text, 5).map(food => food.id);

test('a staple ranks before other names with the same prefix', () => {
  expect(searchIds('mi')).toEqual(['milk', 'mint', 'oat_milk']);
});

test('a katakana query finds a hiragana reading', () => {
  expect(searchIds('ギュウ', 'ja')).toEqual(['milk']);
});

test('a name in another language is found', () => {
  expect(searchIds('lait')).toEqual(['milk']);
});

test('a blank query finds nothing', () => {
  expect(searchIds(' ')).toEqual([]);
});

test.each([
  ['en', 'cookie'],
  ['fr', 'sponge_cake'],
])('an ambiguous name resolves in %s to %s', (language, expectedId) => {
  expect(findFoodByName(buildFoodIndex(foods, language), 'Biscuit')?.id).toBe(
    expectedId,
  );
});

test('part of a name identifies no food', () => {
  expect(findFoodByName(buildFoodIndex(foods, 'en'), 'Mil')).toBeUndefined();
});

test.each([
  ['KS WHL 2L (opened)', 'milk'],
  ['Organic milk', 'milk'],
  ['Bread', 'bread'],
  ['Dish soap', null],
])('milk that is renamed to %j has the food %j', (name, expectedFoodId) => {
  const previous = { name: 'KS WHL 2L', foodId: 'milk' };

  expect(
    findFoodIdAfterRename(buildFoodIndex(foods, 'en'), previous, name),
  ).toBe(expectedFoodId);
});
