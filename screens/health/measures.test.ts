import openapi from '../../server/openapi.json';
import {
  convertToCanonical,
  convertToDisplayed,
  getDisplayedRange,
  getRegionalUnits,
  MEASURES,
  RANGES,
} from './measures';

test.each([
  ['US', 'ldl', 128, 128],
  ['JP', 'fastingGlucose', 96, 96],
  ['KR', 'hba1c', 5.7, 5.7],
  ['CN', 'fastingGlucose', 97.3, 5.4],
  ['CN', 'triglycerides', 143.5, 1.62],
  ['CA', 'ldl', 140, 3.62],
  ['FR', 'ldl', 147, 1.47],
  ['FR', 'systolic', 138, 138],
  ['GB', 'hba1c', 6.5, 48],
] as const)('%s shows %s %d as %d', (region, measure, value, expected) => {
  expect(convertToDisplayed(measure, value, getRegionalUnits(region))).toBe(
    expected,
  );
});

test.each(MEASURES)("the range of %s equals the server's", measure => {
  const [schema] =
    openapi.components.schemas.CheckupValuesInput.properties[measure].anyOf;

  expect(schema).toMatchObject({
    minimum: RANGES[measure][0],
    maximum: RANGES[measure][1],
  });
});

test.each(['US', 'FR', 'GB'])(
  'both ends of each range shown in %s are accepted',
  region => {
    const units = getRegionalUnits(region);

    for (const measure of MEASURES) {
      const [minimum, maximum] = getDisplayedRange(measure, units);

      expect(
        convertToCanonical(measure, minimum, units),
      ).toBeGreaterThanOrEqual(RANGES[measure][0]);
      expect(convertToCanonical(measure, maximum, units)).toBeLessThanOrEqual(
        RANGES[measure][1],
      );
    }
  },
);
