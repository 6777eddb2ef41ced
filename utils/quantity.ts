import type { Language, Unit } from '../services/api/generated';

export const MAX_QUANTITY = 1_000_000;

/** The stepper's increment for each unit, in the order of the unit picker. */
export const UNIT_STEPS: Record<Unit, number> = {
  piece: 1,
  pack: 1,
  bag: 1,
  bottle: 1,
  can: 1,
  jar: 1,
  box: 1,
  bunch: 1,
  loaf: 1,
  slice: 1,
  g: 50,
  kg: 0.5,
  ml: 50,
  l: 0.5,
  oz: 1,
  lb: 0.5,
};

export const UNITS = Object.keys(UNIT_STEPS) as Unit[];

const MEASURED_UNITS: Unit[] = ['g', 'kg', 'ml', 'l', 'oz', 'lb'];

/** Whether `unit` counts pieces or packages, as opposed to weight or volume. */
export const isCountUnit = (unit: Unit) => !MEASURED_UNITS.includes(unit);

/** Rounds to three decimals, which removes binary floating-point error from sums. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

export function subtractQuantity(quantity: number, amount: number): number {
  return Math.max(0, roundQuantity(quantity - amount));
}

export function getDefaultQuantity(unit: Unit): number {
  return unit === 'g' || unit === 'ml' ? 250 : 1;
}

function parseNumber(text: string, language: Language): number {
  const fraction = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*(\d+)$/.exec(text);
  if (fraction) {
    return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  }
  // "1,000" is a thousand, except in French, where the comma is always the decimal separator.
  const groupedPattern =
    language === 'fr'
      ? /^[1-9]\d{0,2}( \d{3})+(,\d+)?$/
      : /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
  const ungrouped = groupedPattern.test(text)
    ? text.replace(language === 'fr' ? / /g : /,/g, '')
    : text;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(ungrouped)
    ? Number(ungrouped.replace(',', '.'))
    : NaN;
}

/** Parses decimals, fractions and full-width digits. Returns null unless 0 < value <= MAX_QUANTITY. */
export function parseQuantity(text: string, language: Language): number | null {
  // NFKC would join the digits of "1½" into "11⁄2" without the inserted space.
  const normalizedText = text
    .replace(/(\d)([¼-¾⅐-⅞])/, '$1 $2')
    .normalize('NFKC')
    .replace('。', '.')
    .trim();
  const quantity = roundQuantity(parseNumber(normalizedText, language));
  return quantity > 0 && quantity <= MAX_QUANTITY ? quantity : null;
}

/** Returns the text that `parseQuantity` reads back as `quantity`. */
export function formatQuantityInput(
  quantity: number,
  language: Language,
): string {
  return String(roundQuantity(quantity)).replace(
    '.',
    language === 'fr' ? ',' : '.',
  );
}
