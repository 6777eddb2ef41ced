import type {
  CatalogFood,
  Location,
  PantryItem,
} from '../services/api/generated';
import { addCalendarDays, type CalendarDate } from './dates';

/** Returns null when the catalog has no shelf life for `food` in `location`. */
export function estimateExpiryDate(
  food: CatalogFood | undefined,
  location: Location,
  startDate: CalendarDate,
): CalendarDate | null {
  const shelfLifeDays = food?.shelfLifeDays;
  // "Other" is assumed to be at room temperature.
  const dayCount =
    shelfLifeDays?.[location] ??
    (location === 'other' ? shelfLifeDays?.pantry : null);
  return typeof dayCount === 'number'
    ? addCalendarDays(startDate, dayCount)
    : null;
}

/** Returns the last expiry date that counts as "Use soon". */
export function getUseSoonCutoff(
  today: CalendarDate,
  reminderDays: number,
): CalendarDate {
  return addCalendarDays(today, reminderDays);
}

export function isExpiringBy(
  item: Pick<PantryItem, 'expiryDate'>,
  cutoff: CalendarDate,
): boolean {
  return item.expiryDate !== null && item.expiryDate <= cutoff;
}

const NO_EXPIRY_SORT_KEY = '9999-99-99';

/** Orders by expiry date with undated items last, then by ID so that the order is stable. */
export function compareByExpiry(a: PantryItem, b: PantryItem): number {
  const dateA = a.expiryDate ?? NO_EXPIRY_SORT_KEY;
  const dateB = b.expiryDate ?? NO_EXPIRY_SORT_KEY;
  const isBefore = dateA === dateB ? a.id < b.id : dateA < dateB;
  return isBefore ? -1 : 1;
}
