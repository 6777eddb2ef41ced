import { weakMapMemoize } from '@reduxjs/toolkit';

import type {
  CatalogFood,
  Category,
  ListItem,
} from '../../services/api/generated';
import { getFoodKey, getNameKey, type ListEntry } from '../../utils/listEntry';
import { MAX_QUANTITY, roundQuantity } from '../../utils/quantity';

export type Heading = Category | 'other' | 'basket';

/** In the order of a walk through a shop. */
const HEADINGS: Heading[] = [
  'vegetables',
  'fruit',
  'meat',
  'seafood',
  'dairy',
  'chilled',
  'bakery',
  'grains',
  'canned',
  'condiments',
  'spices',
  'snacks',
  'drinks',
  'frozen',
  'other',
  'basket',
];

/** Items that are displayed as one row. The first one has a quantity if any of them does. */
export type ItemGroup = [ListItem, ...ListItem[]];

export type ShoppingRow = Heading | ItemGroup;

// Unchanged items keep their identity in the store, so each name is normalized once.
const getItemKeys = weakMapMemoize((item: ListItem) => ({
  foodKey: `${item.checked}/${getFoodKey(item)}`,
  sortKey: `${getNameKey(item.name)}\n${item.id}`,
}));

const getUnit = (item: ListItem) =>
  item.quantity === null ? null : (item.unit ?? 'piece');

/** Groups items of the same food, unit and checked state. One without a quantity joins any unit. */
export function combineItems(items: Iterable<ListItem>): ItemGroup[] {
  const sortedItems = [...items]
    .map(item => ({ item, ...getItemKeys(item) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
  const groups: ItemGroup[] = [];
  const groupsByFood = new Map<string, ItemGroup[]>();

  for (const { item, foodKey } of sortedItems) {
    const unit = getUnit(item);
    const foodGroups = groupsByFood.get(foodKey) ?? [];
    const group = foodGroups.find(
      ([first]) =>
        unit === null || getUnit(first) === null || getUnit(first) === unit,
    );
    if (!group) {
      const newGroup: ItemGroup = [item];
      groups.push(newGroup);
      groupsByFood.set(foodKey, [...foodGroups, newGroup]);
    } else if (group[0].quantity === null && unit !== null) {
      group.unshift(item);
    } else {
      group.push(item);
    }
  }
  return groups;
}

/** Returns the unchecked groups under their aisles, then the checked ones under `basket`. */
export function insertHeadings(
  groups: ItemGroup[],
  foodsById: ReadonlyMap<string, CatalogFood>,
): ShoppingRow[] {
  const sections = new Map(
    HEADINGS.map(heading => [heading, [] as ItemGroup[]]),
  );
  for (const group of groups) {
    const [{ checked, foodId }] = group;
    const aisle = foodsById.get(foodId ?? '')?.category ?? 'other';
    // A newer server may have a category that this release does not know.
    (sections.get(checked ? 'basket' : aisle) ?? sections.get('other'))?.push(
      group,
    );
  }
  return [...sections].flatMap(([heading, section]): ShoppingRow[] =>
    section.length > 0 ? [heading, ...section] : [],
  );
}

/** Sums the quantities and lists each distinct name, so "Skim milk" is not hidden by "Whole milk". */
export function summarizeGroup(group: ItemGroup): ListEntry {
  const [first] = group;
  const namesByKey = new Map(group.map(({ name }) => [getNameKey(name), name]));
  const total = group.reduce((sum, item) => sum + (item.quantity ?? 0), 0);
  return {
    name: [...namesByKey.values()].join(', '),
    foodId: first.foodId,
    quantity:
      first.quantity === null
        ? null
        : Math.min(roundQuantity(total), MAX_QUANTITY),
    unit: getUnit(first),
  };
}

export const getItemIds = (items: ListItem[]) => items.map(item => item.id);
