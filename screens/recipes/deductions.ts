import type {
  PantryItem,
  ProposedDeduction,
} from '../../services/api/generated';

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
