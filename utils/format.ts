import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import type { Language, Unit } from '../services/api/generated';
import type { CalendarDate } from './dates';
import { LANGUAGE_TAGS } from './languages';
import { isCountUnit } from './quantity';

const DATE_STYLES = {
  month: { month: 'short' },
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  full: { year: 'numeric', month: 'short', day: 'numeric' },
} as const;

const FRACTION_GLYPHS: Record<number, string> = {
  0.25: '¼',
  0.5: '½',
  0.75: '¾',
};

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
  (language: Language, minimumFractionDigits: number) =>
    new Intl.NumberFormat(LANGUAGE_TAGS[language], { minimumFractionDigits }),
);

export function formatCalendarDate(
  date: CalendarDate,
  style: DateStyle,
  language: Language,
): string {
  const text = getDateFormat(style, language).format(
    new Date(`${date}T00:00:00Z`),
  );
  // French writes the first of a month as an ordinal, which `Intl` does not.
  return language === 'fr' ? text.replace(/\b1\b/, '1er') : text;
}

export function formatNumber(
  value: number,
  language: Language,
  minimumFractionDigits = 0,
): string {
  return getNumberFormat(language, minimumFractionDigits).format(value);
}

/** Returns the translation values that write a positive multiple of 0.25 as in "1½ bags" or "½ bag". */
export function getFractionValues(quantity: number, language: Language) {
  const wholeText =
    quantity < 1 ? '' : formatNumber(Math.floor(quantity), language);
  return {
    count: Math.max(1, quantity),
    amount: wholeText + (FRACTION_GLYPHS[quantity % 1] ?? ''),
  };
}

/** Writes weight and volume exactly, and a count to the nearest quarter: 0.96 bags is "about 1 bag". */
export function formatQuantity(
  quantity: number,
  unit: Unit,
  language: Language,
  t: TFunction,
): string {
  if (!isCountUnit(unit) || Number.isInteger(quantity)) {
    return t(`units.amount.${unit}`, {
      count: quantity,
      amount: formatNumber(quantity, language),
    });
  }
  const roundedQuantity = Math.round(quantity * 4) / 4;
  if (roundedQuantity === 0) {
    return t('units.trace');
  }
  const amount = t(
    `units.amount.${unit}`,
    getFractionValues(roundedQuantity, language),
  );
  return roundedQuantity === quantity
    ? amount
    : t('units.approximate', { amount });
}
