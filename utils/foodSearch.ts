import type { CatalogFood, Language } from '../services/api/generated';
import { normalizeText } from './search';

/** Offered on an empty pantry, and ranked first among equally good matches. */
export const STAPLE_FOOD_IDS = [
  'milk',
  'egg',
  'bread',
  'rice',
  'onion',
  'butter',
  'tomato',
  'banana',
];

/** Term lists are normalized and delimited by "\n" at both ends, so a match is one `includes`. */
export interface FoodIndexEntry {
  food: CatalogFood;
  name: string;
  localTerms: string;
  allTerms: string;
}

export type FoodIndex = Map<string, FoodIndexEntry>;

const joinTerms = (terms: string[]) => `\n${normalizeText(terms.join('\n'))}\n`;

export function buildFoodIndex(
  foods: CatalogFood[],
  language: Language,
): FoodIndex {
  return new Map(
    foods.map(food => [
      food.id,
      {
        food,
        name: normalizeText(getFoodName(food, language)),
        localTerms: joinTerms([
          getFoodName(food, language),
          ...food.aliases[language],
        ]),
        allTerms: joinTerms([
          ...Object.values(food.names),
          ...Object.values(food.aliases).flat(),
        ]),
      },
    ]),
  );
}

export function getFoodName(food: CatalogFood, language: Language): string {
  return food.names[language];
}

/** Returns 0 for the best kind of match and -1 for none. */
function getMatchRank(
  { name, localTerms, allTerms }: FoodIndexEntry,
  query: string,
): number {
  if (!allTerms.includes(query)) {
    return -1;
  }
  return [
    localTerms.includes(`\n${query}\n`),
    name.startsWith(query),
    name.includes(` ${query}`),
    localTerms.includes(`\n${query}`),
    allTerms.includes(`\n${query}\n`),
    localTerms.includes(query),
    allTerms.includes(`\n${query}`),
  ].indexOf(true);
}

export function searchFoods(
  index: FoodIndex,
  text: string,
  limit: number,
): CatalogFood[] {
  const query = normalizeText(text);
  if (!query) {
    return [];
  }
  const getTiebreaker = ({ food, name }: FoodIndexEntry) =>
    STAPLE_FOOD_IDS.includes(food.id) ? 0 : name.length;
  return [...index.values()]
    .map(entry => ({ entry, rank: getMatchRank(entry, query) }))
    .filter(({ rank }) => rank >= 0)
    .sort(
      (a, b) =>
        a.rank - b.rank || getTiebreaker(a.entry) - getTiebreaker(b.entry),
    )
    .slice(0, limit)
    .map(({ entry }) => entry.food);
}

/** Returns the food that has `name` as a name or alias, preferring the index's language. */
export function findFoodByName(
  index: FoodIndex,
  name: string,
): CatalogFood | undefined {
  const term = joinTerms([name]);
  const matches = [...index.values()].filter(entry =>
    entry.allTerms.includes(term),
  );
  return (matches.find(entry => entry.localTerms.includes(term)) ?? matches[0])
    ?.food;
}

/**
 * Returns the food of an item whose name becomes `name`. It keeps its food while `name` contains
 * its previous name, as in "Milk (organic)", or a name of that food.
 */
export function findFoodIdAfterRename(
  index: FoodIndex,
  previous: { name: string; foodId: string | null },
  name: string,
): string | null {
  const foodTerms = index.get(previous.foodId ?? '')?.localTerms ?? '';
  const terms = [normalizeText(previous.name), ...foodTerms.split('\n')];
  const text = normalizeText(name);
  const isSameFood = terms.some(term => term !== '' && text.includes(term));
  return (
    findFoodByName(index, name)?.id ?? (isSameFood ? previous.foodId : null)
  );
}
