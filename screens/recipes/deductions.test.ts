import type { PantryItem } from '../../services/api/generated';
import { buildDeductions, convertToKitchenUnit } from './deductions';

const item = { id: 'potatoes', quantity: 2.5, unit: 'kg' } as PantryItem;
const proposal = { itemId: item.id, quantity: 0.5, unit: item.unit };

test('a proposed amount starts selected', () => {
  expect(buildDeductions([proposal], [item], {})).toEqual([
    { item, amount: 0.5, isSelected: true },
  ]);
});

test('a proposal without an amount starts unselected', () => {
  expect(
    buildDeductions([{ ...proposal, quantity: null }], [item], {}),
  ).toMatchObject([{ isSelected: false }]);
});

test('an edit replaces the proposed amount', () => {
  expect(
    buildDeductions([proposal], [item], { [item.id]: { amount: 1 } }),
  ).toMatchObject([{ amount: 1 }]);
});

test('an item that has left the pantry is dropped', () => {
  expect(buildDeductions([proposal], [], {})).toEqual([]);
});

test('an item whose unit has changed is dropped', () => {
  expect(buildDeductions([proposal], [{ ...item, unit: 'g' }], {})).toEqual([]);
});

test.each([
  [0.015, 'kg', [15, 'g']],
  [0.25, 'l', [250, 'ml']],
  [2.05, 'kg', [2.05, 'kg']],
  [0.5, 'bag', [0.5, 'bag']],
] as const)('%d %s is shown as %j', (quantity, unit, expected) => {
  expect(convertToKitchenUnit(quantity, unit)).toEqual(expected);
});
