import type { TFunction } from 'i18next';

import type { Language, Unit } from '../../services/api/generated';
import { findFoodByName, type FoodIndex } from '../../utils/foodSearch';
import type { ListEntry } from '../../utils/listEntry';
import { isCountUnit, parseQuantity, UNITS } from '../../utils/quantity';

const NUMBER = '([\\d０-９¼-¾][\\d０-９¼-¾.,．/]*(?: \\d/\\d)?)';
const CONNECTOR = "(of |de |d['’])?";

/** One way to split a text into a name and an amount. */
interface Interpretation {
  name: string;
  numberText: string;
  unit: Unit;
  /** False when the number or unit may be part of the name, as in "Omega 3" or "2 can openers". */
  isUnambiguous: boolean;
}

/** Returns each unit under its singular, its plural and its symbol in the language of `t`. */
export function buildUnitIndex(t: TFunction): Map<string, Unit> {
  const entries = UNITS.flatMap(unit =>
    [
      unit,
      t(`units.name.${unit}`),
      t(`units.amount.${unit}`, { count: 1, amount: '' }),
    ].map(word => [word.trim().toLowerCase(), unit] as const),
  );
  return new Map(entries.filter(([word]) => word !== ''));
}

function listInterpretations(
  text: string,
  unitIndex: Map<string, Unit>,
): Interpretation[] {
  const unitWords = [...unitIndex.keys()].sort((a, b) => b.length - a.length);
  const unitPattern = `(${unitWords.join('|')})(?![a-zà-ÿœ])`;
  const matchText = (pattern: string) =>
    new RegExp(`^${pattern}$`, 'i').exec(text);
  const getUnit = (word: string) =>
    unitIndex.get(word.toLowerCase()) ?? 'piece';
  const interpretations: Interpretation[] = [];

  const leadingAmount = matchText(
    `${NUMBER} ?${unitPattern} ?${CONNECTOR}(.+)`,
  );
  if (leadingAmount) {
    const [, numberText = '', word = '', connector, name = ''] = leadingAmount;
    const unit = getUnit(word);
    const isUnambiguous = Boolean(connector) || !isCountUnit(unit);
    interpretations.push({ name, numberText, unit, isUnambiguous });
  }

  const leadingCount = matchText(`${NUMBER}(?: ?[x×])? (.+)`);
  if (leadingCount && !unitIndex.has(leadingCount[2]?.toLowerCase() ?? '')) {
    const [, numberText = '', name = ''] = leadingCount;
    interpretations.push({
      name,
      numberText,
      unit: 'piece',
      isUnambiguous: true,
    });
  }

  const trailingAmount = matchText(
    `(.+?)( x| ?×)? ?${NUMBER} ?(?:${unitPattern})?`,
  );
  if (trailingAmount) {
    const [, name = '', multiplier, numberText = '', word = ''] =
      trailingAmount;
    const isUnambiguous = Boolean(multiplier || word);
    interpretations.push({
      name,
      numberText,
      unit: getUnit(word),
      isUnambiguous,
    });
  }
  return interpretations;
}

/** Splits typed text such as "2 kg potatoes" or "牛乳2本". Text without a clear amount is all name. */
export function parseEntry(
  typedText: string,
  foodIndex: FoodIndex,
  unitIndex: Map<string, Unit>,
  language: Language,
): ListEntry {
  const text = typedText.trim().replace(/\s+/g, ' ');
  const findFoodId = (name: string) =>
    findFoodByName(foodIndex, name)?.id ?? null;
  const wholeText = {
    name: text,
    foodId: findFoodId(text),
    quantity: null,
    unit: null,
  };
  if (wholeText.foodId !== null) {
    return wholeText;
  }

  const candidates = listInterpretations(text, unitIndex)
    .map(({ name, numberText, unit, isUnambiguous }) => ({
      entry: {
        name,
        foodId: findFoodId(name),
        quantity: parseQuantity(numberText, language),
        unit,
      },
      isUnambiguous,
    }))
    .filter(({ entry }) => entry.quantity !== null);
  const best =
    candidates.find(({ entry }) => entry.foodId !== null) ??
    candidates.find(({ isUnambiguous }) => isUnambiguous);
  return best?.entry ?? wholeText;
}
