import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Language } from '../services/api/generated';
import type { CalendarDate } from './dates';
import { LANGUAGE_TAGS } from './languages';

const DATE_STYLES = {
  month: { month: 'short' },
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  full: { year: 'numeric', month: 'short', day: 'numeric' },
} as const;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl formatter is slow on Hermes. Dates are formatted in UTC so that a cached
// formatter stays right when the phone changes time zone.
const getDateFormat = weakMapMemoize(
  (style: DateStyle, language: Language) =>
    new Intl.DateTimeFormat(LANGUAGE_TAGS[language], {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    }),
);
const getNumberFormat = weakMapMemoize(
  (language: Language) => new Intl.NumberFormat(LANGUAGE_TAGS[language]),
);

export function formatCalendarDate(
  date: CalendarDate,
  style: DateStyle,
  language: Language,
): string {
  return getDateFormat(style, language).format(new Date(`${date}T00:00:00Z`));
}

export function formatNumber(value: number, language: Language): string {
  return getNumberFormat(language).format(value);
}
