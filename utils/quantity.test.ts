import {
  formatQuantityInput,
  parseQuantity,
  subtractQuantity,
} from './quantity';

test.each([
  ['1,5', 'en', 1.5],
  ['１．５', 'ja', 1.5],
  ['1。5', 'zh', 1.5],
  ['1/2', 'en', 0.5],
  [' 2 ', 'en', 2],
  ['.5', 'en', 0.5],
  ['1 1/2', 'en', 1.5],
  ['1½', 'en', 1.5],
  ['¼', 'en', 0.25],
  ['1,000', 'en', 1000],
  ['0,250', 'en', 0.25],
  ['1,250', 'fr', 1.25],
  ['1\u202f000', 'fr', 1000],
])('parseQuantity reads %j in %s as %d', (text, language, expected) => {
  expect(parseQuantity(text, language)).toBe(expected);
});

test.each([
  '0',
  '-1',
  'abc',
  '',
  '1/0',
  '1e3',
  '1.2.3',
  '0.0001',
  '1000001',
  'Infinity',
])('parseQuantity rejects %j', text => {
  expect(parseQuantity(text, 'en')).toBeNull();
});

test.each(['en', 'fr'])('formatted input parses back in %s', language => {
  expect(parseQuantity(formatQuantityInput(1.224, language), language)).toBe(
    1.224,
  );
});

test('subtracting more than the quantity leaves 0', () => {
  expect(subtractQuantity(1, 2)).toBe(0);
});
