import type {
  CatalogFood,
  Language,
  PantryItem,
} from '../services/api/generated';
import { getFoodName, searchFoods, type FoodIndex } from './foodSearch';
import { normalizeText } from './search';

const MAX_SUGGESTIONS = 8;
const MAX_RECENT_NAMES = 200;

export interface Suggestion {
  name: string;
  foodId: string | null;
  /** The pantry's latest item of this name, whose unit and location replace the catalog's. */
  recentItem?: PantryItem;
}

/** The latest item of each normalized name, newest first. */
export type RecentItems = Map<string, PantryItem>;

export function collectRecentItems(items: PantryItem[]): RecentItems {
  const recentItems: RecentItems = new Map();
  for (const item of [...items].sort((a, b) =>
    a.updatedAt < b.updatedAt ? 1 : -1,
  )) {
    const key = normalizeText(item.name);
    if (!recentItems.has(key)) {
      recentItems.set(key, item);
    }
    if (recentItems.size === MAX_RECENT_NAMES) {
      break;
    }
  }
  return recentItems;
}

/** Returns matching recent items, then catalog foods. Empty `text` returns the latest items. */
export function getSuggestions(
  text: string,
  recentItems: RecentItems,
  index: FoodIndex,
  language: Language,
): Suggestion[] {
  const query = normalizeText(text);
  const suggestions = new Map<string, Suggestion>();

  const addRecentItem = (key: string, item: PantryItem) =>
    suggestions.set(key, {
      name: item.name,
      foodId: item.foodId,
      recentItem: item,
    });
  const addFood = (food: CatalogFood) => {
    const name = getFoodName(food, language);
    const key = normalizeText(name);
    suggestions.set(key, {
      name,
      foodId: food.id,
      recentItem: recentItems.get(key),
    });
  };

  for (const [key, item] of recentItems) {
    if (key.startsWith(query) || key.includes(` ${query}`)) {
      addRecentItem(key, item);
    }
  }
  searchFoods(index, text, MAX_SUGGESTIONS).forEach(addFood);
  return [...suggestions.values()].slice(0, MAX_SUGGESTIONS);
}
