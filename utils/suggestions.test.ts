import { createPantryItem, MILK } from '../test-utils/factories';
import { buildFoodIndex } from './foodSearch';
import { collectRecentItems, getSuggestions } from './suggestions';

const suggest = (text, items) =>
  getSuggestions(
    text,
    collectRecentItems(items),
    buildFoodIndex([MILK], 'en'),
    'en',
  );

test('recent items come before catalog foods', () => {
  expect(
    suggest('mi', [createPantryItem({ name: 'Minestrone' })]).map(
      ({ name }) => name,
    ),
  ).toEqual(['Minestrone', 'Milk']);
});

test('a food that was bought before is suggested once, with its latest item', () => {
  const latestItem = createPantryItem({
    unit: 'bottle',
    updatedAt: '2027-01-05T00:00:00.000Z',
  });

  expect(suggest('mi', [createPantryItem(), latestItem])).toEqual([
    { name: 'Milk', foodId: 'milk', recentItem: latestItem },
  ]);
});
