import { weakMapMemoize } from '@reduxjs/toolkit';

import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useRuntime';
import type { Language } from '../../services/api/generated';
import type { CalendarDate } from '../../utils/dates';
import { formatCalendarDate } from '../../utils/format';
import { LANGUAGE_TAGS } from '../../utils/languages';
import {
  convertToDisplayed,
  getRegionalUnits,
  getScale,
  type Measure,
} from './measures';
import { METRIC_MEASURES, type Metric, type TrendPoint } from './trends';

const MISSING_VALUE = '–';

/** Keeps trailing zeros, as a laboratory prints them: 1.40 g/L, 6.0 %. */
const getFixedFormat = weakMapMemoize(
  (language: Language, minimumFractionDigits: number) =>
    new Intl.NumberFormat(LANGUAGE_TAGS[language], { minimumFractionDigits }),
);

/** Returns formatters for the user's language and the units of the phone's region. */
export function useLabFormat() {
  const language = useLanguage();
  const units = getRegionalUnits(useServices().locale.getRegion());

  const formatValue = (measure: Measure, value: number | null) =>
    value === null
      ? MISSING_VALUE
      : getFixedFormat(language, getScale(measure, units).decimalCount).format(
          convertToDisplayed(measure, value, units),
        );

  return {
    units,
    formatValue,
    formatPoint: (metric: Metric, point?: TrendPoint) =>
      point
        ? METRIC_MEASURES[metric]
            .map((measure, index) =>
              formatValue(measure, point.values[index] ?? null),
            )
            .join('/')
        : MISSING_VALUE,
    formatVisitDate: (date: CalendarDate) =>
      formatCalendarDate(date, 'full', language),
    getUnit: (measure: Measure) => getScale(measure, units).unit,
  };
}
