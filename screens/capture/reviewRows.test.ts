import { createFood, createPantryItem, MILK } from '../../test-utils/factories';
import { createDraftItem, createScanJob } from '../../test-utils/scans';
import { countDaysBetween } from '../../utils/dates';
import { createDraft } from '../../utils/pantryDraft';
import {
  addRow,
  changePurchaseDate,
  createRow,
  createScanRows,
  getPurchaseDate,
  indexHeldAmounts,
  restoreRows,
} from './reviewRows';

const SPINACH = createFood('spinach', { shelfLifeDays: { fridge: 5 } });
const TOMATO = createFood('tomato', {
  location: 'pantry',
  shelfLifeDays: { fridge: 7, pantry: 4 },
});
const SORBET = createFood('sorbet', {
  location: 'freezer',
  shelfLifeDays: { freezer: 90 },
});
const FOODS = new Map(
  [MILK, SORBET, SPINACH, TOMATO].map(food => [food.id, food]),
);

const createMilkDraft = (overrides = {}) =>
  createDraft({ name: 'Milk', purchaseDate: '2027-01-10', ...overrides }, MILK);

function createReceiptRows(items, jobOverrides = {}) {
  const draftItems = items.map(createDraftItem);
  const job = createScanJob({ draftItems, ...jobOverrides });
  return createScanRows(job, 'receipt', FOODS);
}

describe('createScanRows', () => {
  it('leaves two days of a five-day shelf life on a three-day-old receipt', () => {
    const [{ draft }] = createReceiptRows([{ foodId: 'spinach' }], {
      purchaseDate: '2027-01-07',
    });

    expect(countDaysBetween('2027-01-10', draft.expiryDate)).toBe(2);
  });

  it('keeps a line that is not in the catalog under its printed name', () => {
    const [{ draft }] = createReceiptRows([
      { name: 'ZORBA MIX', foodId: null },
    ]);

    expect(draft).toMatchObject({ name: 'ZORBA MIX', expiryDate: null });
  });

  it.each([
    ['receipt', 'tomato', 'pantry'],
    ['fridge', 'tomato', 'fridge'],
    ['fridge', 'sorbet', 'freezer'],
  ])('stores a %s scan of %s in the %s', (source, foodId, expected) => {
    const job = createScanJob({ draftItems: [createDraftItem({ foodId })] });

    expect(createScanRows(job, source, FOODS)[0].draft.location).toBe(expected);
  });

  it('puts doubtful rows first and otherwise keeps the printed order', () => {
    const rows = createReceiptRows([
      { name: 'A', confidence: 0.8 },
      { name: 'B', confidence: 0.79 },
      { name: 'C', confidence: 1 },
      { name: 'D', confidence: 0.1 },
    ]);

    expect(rows.map(row => row.draft.name)).toEqual(['B', 'D', 'A', 'C']);
  });

  it('makes a combined row doubtful when one of its lines is', () => {
    const rows = createReceiptRows([
      {},
      { sourceText: 'MLK', confidence: 0.5 },
    ]);

    expect(rows).toMatchObject([
      { certainty: 'doubtful', sourceTexts: ['WHL MILK', 'MLK'] },
    ]);
  });
});

describe('getPurchaseDate', () => {
  it.each([
    ['2027-01-07', '2027-01-07'],
    ['2027-01-10', '2027-01-10'],
    ['2027-10-01', '2027-01-10'],
    [null, '2027-01-10'],
  ])('reads %s on a scan of 2027-01-10 as %s', (purchaseDate, expected) => {
    expect(getPurchaseDate(createScanJob({ purchaseDate }))).toBe(expected);
  });
});

describe('addRow', () => {
  it.each([
    ['the same food', { quantity: 0.2 }, [0.3]],
    ['another spelling', { name: 'ＭＩＬＫ' }, [1.1]],
    ['another name', { name: 'Oat milk' }, [0.1, 1]],
    ['another unit', { unit: 'bottle' }, [0.1, 1]],
    ['another location', { location: 'freezer' }, [0.1, 1]],
    ['another expiry date', { expiryDate: '2027-03-01' }, [0.1, 1]],
    ['another barcode', { barcode: '4901234567894' }, [0.1, 1]],
    ['a sum above the limit', { quantity: 1_000_000 }, [0.1, 1_000_000]],
  ])('adds %s to 0.1 L of milk', (_, overrides, expectedQuantities) => {
    const rows = addRow(
      [createRow(createMilkDraft({ quantity: 0.1 }))],
      createRow(createMilkDraft(overrides)),
    );

    expect(rows.map(row => row.draft.quantity)).toEqual(expectedQuantities);
  });

  it('keeps the list items of both combined rows', () => {
    const rows = addRow(
      [createRow(createMilkDraft(), { listItemIds: ['a'] })],
      createRow(createMilkDraft(), { listItemIds: ['b'] }),
    );

    expect(rows[0].listItemIds).toEqual(['a', 'b']);
  });
});

describe('restoreRows', () => {
  it.each([
    ['bc', 'a', 'abc'],
    ['b', 'ac', 'abc'],
    ['acd', 'b', 'abcd'],
  ])('restores into %s the removed rows %s', (rows, removedRows, expected) => {
    expect(restoreRows([...rows], [...removedRows], [...'abc'])).toEqual([
      ...expected,
    ]);
  });
});

describe('changePurchaseDate', () => {
  it.each([
    ['moves an estimated date', null, '2027-01-12'],
    ['keeps a date that the user set', '2027-02-01', '2027-02-01'],
  ])('%s', (_, expiryDate, expected) => {
    const draft = createMilkDraft({ expiryDate });

    expect(changePurchaseDate(draft, '2027-01-05', FOODS).expiryDate).toBe(
      expected,
    );
  });
});

describe('indexHeldAmounts', () => {
  const getHeldAmounts = indexHeldAmounts([
    createPantryItem({ name: 'Lait', foodId: 'milk', unit: 'l' }),
    createPantryItem({ foodId: 'milk', unit: 'l', quantity: 0.5 }),
    createPantryItem({ foodId: 'milk', unit: 'bottle' }),
    createPantryItem({ name: 'Crème de Mamie', unit: 'jar' }),
  ]);

  it.each([
    ['by food', { name: 'Milk', foodId: 'milk' }, { l: 1.5, bottle: 1 }],
    ['by name', { name: 'creme de mamie' }, { jar: 1 }],
    ['nothing for another food', { name: 'Rice', foodId: 'rice' }, {}],
  ])('finds %s', (_, fields, expected) => {
    const amounts = getHeldAmounts(createDraft(fields));

    expect(Object.fromEntries(amounts ?? [])).toEqual(expected);
  });
});
