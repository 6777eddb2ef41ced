import {
  changeUnits,
  findMeasureError,
  mapMeasures,
  parseMeasure,
  type FormContext,
} from './checkupFields';
import { getRegionalUnits } from './measures';

const BLANK_TEXTS = mapMeasures(() => '');

function createContext(region: string, initialValues = {}): FormContext {
  return {
    initialValues: { ...mapMeasures(() => null), ...initialValues },
    units: getRegionalUnits(region),
    language: region === 'FR' ? 'fr' : 'en',
  };
}

test.each([
  ['US', '128', 128],
  ['JP', ' １２８ ', 128],
  ['FR', '1,28', 128],
  ['CN', '3.3', 127.61],
  ['US', ' ', null],
])('LDL typed in %s as "%s" is stored as %s', (region, text, expected) => {
  expect(parseMeasure('ldl', text, createContext(region))).toBe(expected);
});

test('an untouched value is not shifted by the rounding of its unit', () => {
  expect(parseMeasure('ldl', '3.31', createContext('CN', { ldl: 128 }))).toBe(
    128,
  );
});

test.each(['abc', '0', '-96', '5.4', '9600', '192/2'])(
  'glucose "%s" in mg/dL is refused',
  text => {
    const texts = { ...BLANK_TEXTS, fastingGlucose: text };

    expect(findMeasureError('fastingGlucose', texts, createContext('US'))).toBe(
      'outOfRange',
    );
  },
);

test('swapped pressures are refused', () => {
  const texts = { ...BLANK_TEXTS, systolic: '88', diastolic: '138' };

  expect(findMeasureError('diastolic', texts, createContext('US'))).toBe(
    'notBelowSystolic',
  );
});

test('a mistyped systolic pressure does not make the diastolic one invalid', () => {
  const texts = { ...BLANK_TEXTS, systolic: '13', diastolic: '88' };

  expect(findMeasureError('diastolic', texts, createContext('US'))).toBeNull();
});

test('changing the unit converts untouched values and keeps typed ones', () => {
  const texts = { ...BLANK_TEXTS, ldl: '128', fastingGlucose: '5.4' };

  const changedTexts = changeUnits(
    texts,
    createContext('US', { ldl: 128 }),
    getRegionalUnits('CN'),
  );

  expect(changedTexts).toEqual({
    ...BLANK_TEXTS,
    ldl: '3.31',
    fastingGlucose: '5.4',
  });
});
