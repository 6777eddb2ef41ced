import { createPantryItem, MILK } from '../../test-utils/factories';
import { buildFoodIndex } from '../../utils/foodSearch';
import { insertGroupHeadings, searchItems, sortItems } from './pantryRows';

const items = ['Crème', 'タマゴ', 'Milk', '우유'].map(name =>
  createPantryItem({ name }),
);

test.each([
  ['creme', 'Crème'],
  ['たまご', 'タマゴ'],
  ['ﾀﾏｺﾞ', 'タマゴ'],
  ['ＭＩＬＫ', 'Milk'],
  ['우ㅇ', '우유'],
])('searching %s finds %s', (text, expectedName) => {
  expect(searchItems(items, text, new Map()).map(item => item.name)).toEqual([
    expectedName,
  ]);
});

test('searching a reading finds an item named in kanji', () => {
  const milk = createPantryItem({ name: '牛乳', foodId: 'milk' });

  expect(searchItems([milk], 'ぎゅう', buildFoodIndex([MILK], 'ja'))).toEqual([
    milk,
  ]);
});

test('sorting by name ignores case and accents', () => {
  const unsortedItems = ['Figs', 'épinards', 'Dattes'].map(name =>
    createPantryItem({ name }),
  );

  expect(sortItems(unsortedItems, 'name', 'fr').map(item => item.name)).toEqual(
    ['Dattes', 'épinards', 'Figs'],
  );
});

test('"Use soon" includes the cutoff date', () => {
  const [soon, later, undated] = ['2027-01-13', '2027-01-14', null].map(
    expiryDate => createPantryItem({ expiryDate }),
  );

  expect(insertGroupHeadings([soon, later, undated], '2027-01-13')).toEqual([
    'useSoon',
    soon,
    'later',
    later,
    'noDate',
    undated,
  ]);
});
