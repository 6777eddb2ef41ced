import { i18n } from '../locales/i18n';
import { formatCalendarDate, formatQuantity } from './format';

test.each([
  [2, 'bag', 'en', '2 bags'],
  [0.5, 'bag', 'en', '½ bag'],
  [1.25, 'bag', 'en', '1¼ bags'],
  [0.96, 'bag', 'en', 'about 1 bag'],
  [0.04, 'bag', 'en', 'a little'],
  [1.224, 'kg', 'fr', '1,224 kg'],
  [1.5, 'bottle', 'fr', '1½ bouteille'],
  [0.7, 'bag', 'ja', '約¾袋'],
] as const)(
  'formatQuantity writes %d %s in %s as "%s"',
  (quantity, unit, language, expected) => {
    const text = formatQuantity(
      quantity,
      unit,
      language,
      i18n.getFixedT(language),
    );

    expect(text.replace(/\s/g, ' ')).toBe(expected);
  },
);

test.each([
  ['2027-01-01', 'fr', '1er janv. 2027'],
  ['2021-01-11', 'fr', '11 janv. 2021'],
  ['2027-01-01', 'en', 'Jan 1, 2027'],
] as const)(
  'formatCalendarDate writes %s in %s as "%s"',
  (date, language, expected) => {
    expect(formatCalendarDate(date, 'full', language)).toBe(expected);
  },
);
