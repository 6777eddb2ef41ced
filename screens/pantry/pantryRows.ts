import { weakMapMemoize } from '@reduxjs/toolkit';

import type {
  Language,
  Location,
  PantryItem,
} from '../../services/api/generated';
import type { PantrySortOrder } from '../../store/preferences';
import type { CalendarDate } from '../../utils/dates';
import { isExpiringBy } from '../../utils/expiry';
import type { FoodIndex } from '../../utils/foodSearch';
import { LANGUAGE_TAGS } from '../../utils/languages';
import { normalizeText } from '../../utils/search';

export type PantryGroup = 'useSoon' | 'later' | 'noDate';

/** A group heading or an item. */
export type PantryRow = PantryGroup | PantryItem;

const getSearchName = weakMapMemoize((item: PantryItem) =>
  normalizeText(item.name),
);

const getCollator = weakMapMemoize(
  (language: Language) =>
    new Intl.Collator(LANGUAGE_TAGS[language], { numeric: true }),
);

/** Matches `text` against the item's name and the start of its food's names and aliases. */
export function searchItems(
  items: PantryItem[],
  text: string,
  foodIndex: FoodIndex,
): PantryItem[] {
  const query = normalizeText(text);
  const isFoodMatch = ({ foodId }: PantryItem) =>
    foodId !== null && foodIndex.get(foodId)?.localTerms.includes(`\n${query}`);
  return items.filter(
    item => getSearchName(item).includes(query) || isFoodMatch(item),
  );
}

export function filterByLocation(
  items: PantryItem[],
  location: Location | undefined,
): PantryItem[] {
  return location ? items.filter(item => item.location === location) : items;
}

/** `items` must be ordered by expiry date. */
export function sortItems(
  items: PantryItem[],
  sortOrder: PantrySortOrder,
  language: Language,
): PantryItem[] {
  const { compare } = getCollator(language);
  return sortOrder === 'name'
    ? [...items].sort((a, b) => compare(a.name, b.name))
    : items;
}

function getGroup(item: PantryItem, cutoff: CalendarDate): PantryGroup {
  if (item.expiryDate === null) {
    return 'noDate';
  }
  return isExpiringBy(item, cutoff) ? 'useSoon' : 'later';
}

/** `items` must be ordered by expiry date. */
export function insertGroupHeadings(
  items: PantryItem[],
  cutoff: CalendarDate,
): PantryRow[] {
  const rows: PantryRow[] = [];
  let currentGroup: PantryGroup | undefined;
  for (const item of items) {
    const group = getGroup(item, cutoff);
    if (group !== currentGroup) {
      currentGroup = group;
      rows.push(group);
    }
    rows.push(item);
  }
  return rows;
}
