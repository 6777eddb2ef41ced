import type {
  PantryItem,
  ProposedDeduction,
  Unit,
} from '../../services/api/generated';

const THOUSANDTH_UNITS: Partial<Record<Unit, Unit>> = { kg: 'g', l: 'ml' };

/** `amount` is in the item's unit, and null until the user enters one that could not be proposed. */
export interface Deduction {
  item: PantryItem;
  amount: number | null;
  isSelected: boolean;
}

export type DeductionEdits = Record<string, Partial<Omit<Deduction, 'item'>>>;

/** Applies the user's edits over the proposals, without items that are gone or changed unit since. */
export function buildDeductions(
  proposals: ProposedDeduction[],
  activeItems: PantryItem[],
  edits: DeductionEdits,
): Deduction[] {
  return proposals.flatMap(({ itemId, quantity, unit }) => {
    const item = activeItems.find(({ id }) => id === itemId);
    return item?.unit === unit
      ? [
          {
            item,
            amount: quantity,
            isSelected: quantity !== null,
            ...edits[itemId],
          },
        ]
      : [];
  });
}

/** Converts less than 1 kg or 1 L to the grams or millilitres that a recipe gives. */
export function convertToKitchenUnit(
  quantity: number,
  unit: Unit,
): [quantity: number, unit: Unit] {
  const smallerUnit = THOUSANDTH_UNITS[unit];
  return smallerUnit && quantity < 1
    ? [Math.round(quantity * 1000), smallerUnit]
    : [quantity, unit];
}
