import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useRuntime';
import type { CalendarDate } from '../../utils/dates';
import { formatCalendarDate, formatNumber } from '../../utils/format';
import {
  convertToDisplayed,
  getRegionalUnits,
  getScale,
  type Measure,
} from './measures';
import { METRIC_MEASURES, type Metric, type TrendPoint } from './trends';

const MISSING_VALUE = '–';

/** Returns formatters for the user's language and the units of the phone's region. */
export function useLabFormat() {
  const language = useLanguage();
  const units = getRegionalUnits(useServices().locale.getRegion());

  /** Keeps trailing zeros, as a laboratory prints them: 1.40 g/L, 6.0 %. */
  const formatValue = (measure: Measure, value: number | null) =>
    value === null
      ? MISSING_VALUE
      : formatNumber(
          convertToDisplayed(measure, value, units),
          language,
          getScale(measure, units).decimalCount,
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
