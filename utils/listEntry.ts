import type { ListItem } from '../services/api/generated';
import { normalizeText } from './search';

/** What a user asks to buy. */
export type ListEntry = Pick<ListItem, 'name' | 'foodId' | 'quantity' | 'unit'>;

/** Folds spelling and regular English and French plurals, so "onion" equals "Onions". */
export function getNameKey(name: string): string {
  return normalizeText(name).replace(/(?<=[a-z]{2})[eisxy]+\b/g, '');
}

/** Equal for two entries of the same catalog food or, outside the catalog, the same name. */
export function getFoodKey({
  name,
  foodId,
}: Pick<ListEntry, 'name' | 'foodId'>): string {
  return foodId === null ? `name:${getNameKey(name)}` : `food:${foodId}`;
}
