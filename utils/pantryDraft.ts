import type {
  CatalogFood,
  Location,
  PantryItemInput,
} from '../services/api/generated';
import { getToday, type CalendarDate } from './dates';
import { estimateExpiryDate } from './expiry';
import { getDefaultQuantity } from './quantity';

export const LOCATIONS: Location[] = ['fridge', 'freezer', 'pantry', 'other'];

/** A pantry item that is not saved yet. */
export type PantryDraft = Omit<
  PantryItemInput,
  'status' | 'archiveDate' | 'updatedAt'
>;

/** Fills every field that `known` omits from the catalog's defaults for `food`. */
export function createDraft(
  known: Partial<PantryDraft>,
  food?: CatalogFood,
): PantryDraft {
  const unit = known.unit ?? food?.unit ?? 'piece';
  const location = known.location ?? food?.location ?? 'fridge';
  const purchaseDate = known.purchaseDate ?? getToday();
  return {
    name: known.name ?? '',
    foodId: food?.id ?? known.foodId ?? null,
    quantity: known.quantity ?? getDefaultQuantity(unit),
    unit,
    location,
    purchaseDate,
    expiryDate:
      known.expiryDate ?? estimateExpiryDate(food, location, purchaseDate),
    isExpiryEstimated: known.isExpiryEstimated ?? !known.expiryDate,
    barcode: known.barcode ?? null,
    source: known.source ?? 'manual',
  };
}

/** Estimates the expiry date after `original` moves to `location`. */
export function estimateExpiryAfterMove(
  original: PantryDraft,
  food: CatalogFood | undefined,
  location: Location,
  today: CalendarDate,
): CalendarDate | null {
  if (
    location === original.location &&
    (food?.id ?? null) === original.foodId
  ) {
    return original.expiryDate;
  }
  const isFreezingOrThawing =
    (location === 'freezer') !== (original.location === 'freezer');
  return estimateExpiryDate(
    food,
    location,
    isFreezingOrThawing ? today : original.purchaseDate,
  );
}
