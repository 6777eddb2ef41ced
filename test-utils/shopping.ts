import type { ListItem } from '../services/api/generated';

let itemCount = 0;

export function createListItem(overrides = {}): ListItem {
  itemCount += 1;
  return {
    id: `item-${itemCount}`,
    name: 'Milk',
    foodId: null,
    quantity: null,
    unit: null,
    checked: false,
    fromRecipeId: null,
    fromRecipeTitle: null,
    addedBy: 'mika',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
