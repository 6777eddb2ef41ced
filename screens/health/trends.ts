import type { Checkup } from '../../services/api/generated';
import type { CalendarDate } from '../../utils/dates';
import type { Measure } from './measures';

/** What is shown as one figure and one chart. */
export const METRIC_MEASURES = {
  bloodPressure: ['systolic', 'diastolic'],
  fastingGlucose: ['fastingGlucose'],
  hba1c: ['hba1c'],
  ldl: ['ldl'],
  hdl: ['hdl'],
  triglycerides: ['triglycerides'],
} satisfies Record<string, [Measure, ...Measure[]]>;

export type Metric = keyof typeof METRIC_MEASURES;

export interface TrendPoint {
  date: CalendarDate;
  /** One value for each of the metric's measures. */
  values: (number | null)[];
}

export interface Trend {
  metric: Metric;
  /** Latest first, with one point for each date on which the metric was measured. */
  points: TrendPoint[];
}

/** Returns the trend of each metric that has a value. `checkups` are ordered latest first. */
export function buildTrends(checkups: Checkup[]): Trend[] {
  const dates = [...new Set(checkups.map(checkup => checkup.date))];
  const visits = dates.map(date => ({
    date,
    records: checkups.filter(checkup => checkup.date === date),
  }));
  return (Object.keys(METRIC_MEASURES) as Metric[])
    .map(metric => ({
      metric,
      points: visits
        .map(({ date, records }) => ({
          date,
          values: METRIC_MEASURES[metric].map(measure =>
            findValue(records, measure),
          ),
        }))
        .filter(point => point.values.some(value => value !== null)),
    }))
    .filter(trend => trend.points.length > 0);
}

/** Returns the first value of `measure` in `checkups`. */
export function findValue(
  checkups: Checkup[],
  measure: Measure,
): number | null {
  return (
    checkups.find(({ values }) => values[measure] !== null)?.values[measure] ??
    null
  );
}

/** A chart spans at least this share of its values, so that a tiny change looks tiny. */
const MIN_RELATIVE_SPAN = 0.25;

/** Returns a function that maps each of `values` to a share of the chart's height. */
export function createChartScale(values: number[]): (value: number) => number {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const middle = (minimum + maximum) / 2;
  const span = Math.max(maximum - minimum, middle * MIN_RELATIVE_SPAN);
  return value => 0.5 + (value - middle) / span;
}
