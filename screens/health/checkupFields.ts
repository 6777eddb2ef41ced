import type { CheckupValues, Language } from '../../services/api/generated';
import type { CalendarDate } from '../../utils/dates';
import { formatQuantityInput, parseQuantity } from '../../utils/quantity';
import {
  convertToCanonical,
  convertToDisplayed,
  MEASURES,
  RANGES,
  type LabUnits,
  type Measure,
} from './measures';

export const MIN_DATE: CalendarDate = '1990-01-01';

export type MeasureTexts = Record<Measure, string>;
export type CheckupFields = MeasureTexts & { date: CalendarDate | null };
export type MeasureError = 'outOfRange' | 'notBelowSystolic';

export interface FormContext {
  /** The values that the form opened with. */
  initialValues: CheckupValues;
  units: LabUnits;
  language: Language;
}

export function mapMeasures<Value>(
  getValue: (measure: Measure) => Value,
): Record<Measure, Value> {
  const entries = MEASURES.map(measure => [measure, getValue(measure)]);
  return Object.fromEntries(entries);
}

export function formatInitialValue(
  measure: Measure,
  { initialValues, units, language }: FormContext,
): string {
  const value = initialValues[measure];
  return value === null
    ? ''
    : formatQuantityInput(convertToDisplayed(measure, value, units), language);
}

/** Returns the canonical value, null for a blank field, or NaN for text that is not a number. */
export function parseMeasure(
  measure: Measure,
  text: string,
  context: FormContext,
): number | null {
  // An untouched field keeps its value, which rounding in another unit would shift.
  if (text === formatInitialValue(measure, context)) {
    return context.initialValues[measure];
  }
  if (text.trim() === '') {
    return null;
  }
  const value = parseQuantity(text, context.language) ?? NaN;
  return convertToCanonical(measure, value, context.units);
}

export function findMeasureError(
  measure: Measure,
  texts: MeasureTexts,
  context: FormContext,
): MeasureError | null {
  const value = parseMeasure(measure, texts[measure], context);
  if (value === null) {
    return null;
  }
  const [minimum, maximum] = RANGES[measure];
  // The keypad has no slash, so "138/88" is a pasted pair and not a fraction.
  if (!(value >= minimum && value <= maximum) || texts[measure].includes('/')) {
    return 'outOfRange';
  }
  if (measure !== 'diastolic' || findMeasureError('systolic', texts, context)) {
    return null;
  }
  const systolic = parseMeasure('systolic', texts.systolic, context);
  return systolic !== null && value >= systolic ? 'notBelowSystolic' : null;
}

/** Untouched values are converted to `units`. Typed ones stay, as they were meant in `units`. */
export function changeUnits(
  texts: MeasureTexts,
  context: FormContext,
  units: LabUnits,
): MeasureTexts {
  return mapMeasures(measure =>
    texts[measure] === formatInitialValue(measure, context)
      ? formatInitialValue(measure, { ...context, units })
      : texts[measure],
  );
}
