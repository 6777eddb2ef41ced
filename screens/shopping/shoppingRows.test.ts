import { createFood } from '../../test-utils/factories';
import { createListItem } from '../../test-utils/shopping';
import { combineItems, insertHeadings, summarizeGroup } from './shoppingRows';

const createEggItem = (quantity, unit, fields = {}) => ({
  name: 'Eggs',
  foodId: 'egg',
  quantity,
  unit,
  ...fields,
});

const combine = fieldsList => combineItems(fieldsList.map(createListItem));

describe('combineItems', () => {
  test.each([
    [
      '"onion" and "Onions"',
      [
        { name: 'onion', foodId: 'onion' },
        { name: 'Onions', foodId: 'onion' },
      ],
      [[null, null]],
    ],
    [
      'a singular and a plural outside the catalog',
      [{ name: 'sponge' }, { name: 'Sponges' }],
      [[null, null]],
    ],
    [
      'two recipes that miss 2 and 3 eggs',
      [
        createEggItem(2, 'piece', { fromRecipeId: 'a' }),
        createEggItem(3, 'piece', { fromRecipeId: 'b' }),
      ],
      [[5, 'piece']],
    ],
    [
      'an item without a quantity and one with',
      [createEggItem(null, null), createEggItem(2, 'pack')],
      [[2, 'pack']],
    ],
    [
      'fractions',
      [createEggItem(0.1, 'kg'), createEggItem(0.2, 'kg')],
      [[0.3, 'kg']],
    ],
    [
      'quantities above the maximum',
      [createEggItem(1e6, 'g'), createEggItem(1, 'g')],
      [[1e6, 'g']],
    ],
  ])('shows %s as one row', (_, fieldsList, expected) => {
    const summaries = combine(fieldsList).map(summarizeGroup);

    expect(summaries.map(({ quantity, unit }) => [quantity, unit])).toEqual(
      expected,
    );
  });

  test.each([
    ['different units', [createEggItem(2, 'piece'), createEggItem(1, 'pack')]],
    [
      'a checked and an unchecked item',
      [createEggItem(2, 'piece'), createEggItem(2, 'piece', { checked: true })],
    ],
    [
      'different names outside the catalog',
      [{ name: 'Foil' }, { name: 'Soap' }],
    ],
  ])('shows %s as two rows', (_, fieldsList) => {
    expect(combine(fieldsList)).toHaveLength(2);
  });

  test('gives the same rows whatever order the items arrived in', () => {
    const items = [
      createEggItem(2, 'piece'),
      createEggItem(null, null),
      createEggItem(1, 'pack'),
      { name: 'Foil' },
    ].map(createListItem);

    expect(combineItems([...items].reverse())).toEqual(combineItems(items));
  });
});

test('a combined row keeps each distinct name', () => {
  const [group] = combine(
    ['Whole milk', 'Lactose-free milk'].map(name => ({ name, foodId: 'milk' })),
  );

  expect(summarizeGroup(group).name).toBe('Lactose-free milk, Whole milk');
});

test('rows follow the aisles, then unknown foods, then the basket', () => {
  const foodsById = new Map([
    ['egg', createFood('egg')],
    ['leek', createFood('leek', { category: 'vegetables' })],
    ['kibble', createFood('kibble', { category: 'pets' })],
  ]);
  const groups = combine([
    { name: 'Baby leeks', foodId: 'leek', checked: true },
    { name: 'Eggs', foodId: 'egg' },
    { name: 'Foil' },
    { name: 'Kibble', foodId: 'kibble' },
    { name: 'Leeks', foodId: 'leek' },
  ]);

  const rows = insertHeadings(groups, foodsById);

  expect(
    rows.map(row => (typeof row === 'string' ? row : row[0].name)),
  ).toEqual([
    'vegetables',
    'Leeks',
    'dairy',
    'Eggs',
    'other',
    'Foil',
    'Kibble',
    'basket',
    'Baby leeks',
  ]);
});
