import { createPantryItem } from '../../test-utils/factories';
import { getUsedPercent, summarizeSavings } from './savings';

const TODAY = '2027-01-31';

const createUsedItem = archiveDate =>
  createPantryItem({ status: 'used', archiveDate });

const createDiscardedItem = overrides =>
  createPantryItem({ status: 'discarded', archiveDate: TODAY, ...overrides });

const rankDiscarded = overridesList =>
  summarizeSavings(
    overridesList.map(createDiscardedItem),
    TODAY,
  ).discardedFoods.map(({ name, count }) => [name, count]);

describe('months', () => {
  test('are the current month and the five before it', () => {
    const { months } = summarizeSavings([], TODAY);

    expect(months.map(month => month.startDate)).toEqual([
      '2026-08-01',
      '2026-09-01',
      '2026-10-01',
      '2026-11-01',
      '2026-12-01',
      '2027-01-01',
    ]);
  });

  test('count an item in the month of its archive date', () => {
    const items = ['2026-07-31', '2026-08-01', '2026-12-31', '2027-01-01'].map(
      createUsedItem,
    );

    const { months } = summarizeSavings(items, TODAY);

    expect(months.map(month => month.usedCount)).toEqual([1, 0, 0, 0, 1, 1]);
  });

  test('count used and discarded items separately', () => {
    const items = [
      createUsedItem(TODAY),
      createUsedItem(TODAY),
      createDiscardedItem({}),
    ];

    const { months } = summarizeSavings(items, TODAY);

    expect(months[5]).toMatchObject({ usedCount: 2, discardedCount: 1 });
  });
});

describe('latestMonth', () => {
  test('skips months without items', () => {
    const items = ['2026-09-10', '2026-11-10'].map(createUsedItem);

    const { latestMonth } = summarizeSavings(items, TODAY);

    expect(latestMonth.startDate).toBe('2026-11-01');
  });

  test('is undefined while every item is active', () => {
    const { latestMonth } = summarizeSavings([createPantryItem()], TODAY);

    expect(latestMonth).toBeUndefined();
  });
});

describe('discardedFoods', () => {
  test('are ordered by count', () => {
    const items = [{ name: 'Bread' }, { name: 'Tofu' }, { name: 'Tofu' }];

    expect(rankDiscarded(items)).toEqual([
      ['Tofu', 2],
      ['Bread', 1],
    ]);
  });

  test('combine different names of one catalog food', () => {
    const items = [
      { name: 'Milk', foodId: 'milk' },
      { name: '牛乳', foodId: 'milk' },
    ];

    expect(rankDiscarded(items)).toEqual([['Milk', 2]]);
  });

  test('combine equivalent spellings of a free-text name', () => {
    const items = [{ name: 'Crème' }, { name: 'creme' }];

    expect(rankDiscarded(items)).toEqual([['Crème', 2]]);
  });

  test('exclude items discarded before the first month', () => {
    expect(rankDiscarded([{ archiveDate: '2026-07-31' }])).toEqual([]);
  });

  test('are at most five', () => {
    const items = [...'abcdef'].map(name => ({ name }));

    expect(rankDiscarded(items)).toHaveLength(5);
  });
});

test.each([
  [42, 4, 91],
  [3, 0, 100],
  [0, 3, 0],
  [999, 1, 99],
  [1, 999, 1],
  [0, 0, null],
])(
  '%i used and %i discarded items give the percentage %p',
  (usedCount, discardedCount, expected) => {
    expect(getUsedPercent({ usedCount, discardedCount })).toBe(expected);
  },
);
