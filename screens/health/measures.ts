import type { CheckupValues } from '../../services/api/generated';

export type Measure = keyof CheckupValues;

export const CONCENTRATION_UNITS = ['mg/dL', 'mmol/L', 'g/L'] as const;
export const HBA1C_UNITS = ['%', 'mmol/mol'] as const;

export interface LabUnits {
  concentration: (typeof CONCENTRATION_UNITS)[number];
  hba1c: (typeof HBA1C_UNITS)[number];
}

/** The values that the server accepts, in its canonical mmHg, mg/dL and percent. */
export const RANGES: Record<Measure, [minimum: number, maximum: number]> = {
  systolic: [60, 280],
  diastolic: [30, 180],
  fastingGlucose: [30, 700],
  hba1c: [3, 20],
  ldl: [10, 600],
  hdl: [5, 200],
  triglycerides: [10, 5000],
};

export const MEASURES = Object.keys(RANGES) as Measure[];

const MG_DL_PER_MMOL_L = {
  fastingGlucose: 18.016,
  ldl: 38.67,
  hdl: 38.67,
  triglycerides: 88.57,
};

const G_L_REGIONS = 'FR MC GP MQ GF RE YT NC PF DZ MA TN'.split(' ');
const MMOL_MOL_REGIONS = 'GB IE NZ NL SE NO DK FI CZ'.split(' ');
const MMOL_L_REGIONS = [
  ...MMOL_MOL_REGIONS,
  ...'CN HK MO SG MY VN CA AU ZA CH IS SK HU HR SI EE LV LT RU UA'.split(' '),
];

/** Returns the units that laboratories print in `region`, an ISO 3166-1 code. */
export function getRegionalUnits(region: string): LabUnits {
  const otherUnit = G_L_REGIONS.includes(region) ? 'g/L' : 'mg/dL';
  return {
    concentration: MMOL_L_REGIONS.includes(region) ? 'mmol/L' : otherUnit,
    hba1c: MMOL_MOL_REGIONS.includes(region) ? 'mmol/mol' : '%',
  };
}

/** The canonical value is `displayed * factor + offset`. */
interface Scale {
  unit: string;
  factor: number;
  offset: number;
  decimalCount: number;
}

export function getScale(measure: Measure, units: LabUnits): Scale {
  const identity = { factor: 1, offset: 0, decimalCount: 0 };
  if (measure === 'systolic' || measure === 'diastolic') {
    return { ...identity, unit: 'mmHg' };
  }
  if (measure === 'hba1c') {
    // The NGSP master equation.
    return units.hba1c === '%'
      ? { ...identity, unit: '%', decimalCount: 1 }
      : { ...identity, unit: 'mmol/mol', factor: 0.09148, offset: 2.152 };
  }
  const unit = units.concentration;
  const factors = { 'g/L': 100, 'mmol/L': MG_DL_PER_MMOL_L[measure] };
  return unit === 'mg/dL'
    ? { ...identity, unit }
    : { ...identity, unit, factor: factors[unit], decimalCount: 2 };
}

export function convertToDisplayed(
  measure: Measure,
  value: number,
  units: LabUnits,
): number {
  const { factor, offset, decimalCount } = getScale(measure, units);
  return Number(((value - offset) / factor).toFixed(decimalCount));
}

export function convertToCanonical(
  measure: Measure,
  value: number,
  units: LabUnits,
): number {
  const { factor, offset } = getScale(measure, units);
  return Number((value * factor + offset).toFixed(2));
}

/** Returns `RANGES[measure]` in `units`, rounded inward so that both ends are valid. */
export function getDisplayedRange(
  measure: Measure,
  units: LabUnits,
): [minimum: number, maximum: number] {
  const { factor, offset, decimalCount } = getScale(measure, units);
  const stepCount = 10 ** decimalCount;
  const countSteps = (value: number) => ((value - offset) * stepCount) / factor;
  const [minimum, maximum] = RANGES[measure];
  return [
    Math.ceil(countSteps(minimum)) / stepCount,
    Math.floor(countSteps(maximum)) / stepCount,
  ];
}

export function countValues(values: CheckupValues): number {
  return MEASURES.filter(measure => values[measure] !== null).length;
}
