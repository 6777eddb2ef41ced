import type { ListItem } from '../services/api/generated';
import { normalizeText } from './search';

/** What a user asks to buy. */
export type ListEntry = Pick<ListItem, 'name' | 'foodId' | 'quantity' | 'unit'>;

/** "onions", "poireaux" */
const PLURAL_ENDING = /(?<=[a-z][a-rt-z])s\b|(?<=[aeo]u)x\b/g;
/** What remains of "-es" in "tomatoes", "glasses" and "dishes" */
const PLURAL_VOWEL = /(?<=[a-z](?:[osxz]|[cs]h))e\b/g;
/** "battery", and what remains of "batteries" */
const FINAL_I_SPELLING = /(?<=[a-z]{2})(?:ie|y)\b/g;

/** Folds spelling and regular English and French plurals, so "onion" equals "Onions". */
export function getNameKey(name: string): string {
  return normalizeText(name)
    .replace(PLURAL_ENDING, '')
    .replace(PLURAL_VOWEL, '')
    .replace(FINAL_I_SPELLING, 'i');
}

/** Equal for two entries of the same catalog food or, outside the catalog, the same name. */
export function getFoodKey({
  name,
  foodId,
}: Pick<ListEntry, 'name' | 'foodId'>): string {
  return foodId === null ? `name:${getNameKey(name)}` : `food:${foodId}`;
}
