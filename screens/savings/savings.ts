import type { PantryItem } from '../../services/api/generated';
import { addCalendarMonths, type CalendarDate } from '../../utils/dates';
import { getFoodKey } from '../../utils/listEntry';

const MONTH_COUNT = 6;
const MAX_DISCARDED_FOOD_COUNT = 5;

export interface MonthSummary {
  startDate: CalendarDate;
  usedCount: number;
  discardedCount: number;
}

export interface DiscardedFood {
  key: string;
  foodId: string | null;
  name: string;
  count: number;
}

export interface Savings {
  /** The current month and the five before it, oldest first. */
  months: MonthSummary[];
  /** The latest of `months` with an archived item. */
  latestMonth: MonthSummary | undefined;
  /** Most often discarded first. */
  discardedFoods: DiscardedFood[];
}

export const getMonthStart = (date: CalendarDate): CalendarDate =>
  `${date.slice(0, 7)}-01`;

export const countItems = (month: MonthSummary): number =>
  month.usedCount + month.discardedCount;

/** Returns null for a month without items. Rounding alone never gives 0 or 100. */
export function getUsedPercent(month: MonthSummary): number | null {
  if (countItems(month) === 0) {
    return null;
  }
  const percent = Math.round((100 * month.usedCount) / countItems(month));
  const minimum = month.usedCount > 0 ? 1 : 0;
  const maximum = month.discardedCount > 0 ? 99 : 100;
  return Math.min(Math.max(percent, minimum), maximum);
}

function rankFoods(items: PantryItem[]): DiscardedFood[] {
  const foods = new Map<string, DiscardedFood>();
  for (const { foodId, name } of items) {
    const key = getFoodKey({ foodId, name });
    const food = foods.get(key) ?? { key, foodId, name, count: 0 };
    food.count += 1;
    foods.set(key, food);
  }
  return [...foods.values()]
    .sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1))
    .slice(0, MAX_DISCARDED_FOOD_COUNT);
}

/** Counts each archived item once, whatever its quantity, in the month of its `archiveDate`. */
export function summarizeSavings(
  items: PantryItem[],
  today: CalendarDate,
): Savings {
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => ({
    startDate: addCalendarMonths(getMonthStart(today), index + 1 - MONTH_COUNT),
    usedCount: 0,
    discardedCount: 0,
  }));
  const monthsByStart = new Map(months.map(month => [month.startDate, month]));
  const discardedItems: PantryItem[] = [];

  for (const item of items) {
    const month =
      item.archiveDate && monthsByStart.get(getMonthStart(item.archiveDate));
    if (month && item.status === 'used') {
      month.usedCount += 1;
    } else if (month && item.status === 'discarded') {
      month.discardedCount += 1;
      discardedItems.push(item);
    }
  }

  return {
    months,
    latestMonth: months.filter(month => countItems(month) > 0).pop(),
    discardedFoods: rankFoods(discardedItems),
  };
}
