import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`, with no time zone. String order equals date order. */
export type CalendarDate = string;

/** Returns the local calendar date of `date`. */
export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight at the start of `date`. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function addCalendarMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}
