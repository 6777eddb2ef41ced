import { barcodeSchema, emailSchema, nameSchema } from './validation';

test.each([
  ['', false],
  ['   ', false],
  ['🍅'.repeat(80), true],
  ['a'.repeat(81), false],
])('name %j is valid: %s', (name, expected) => {
  expect(nameSchema.safeParse(name).success).toBe(expected);
});

test.each([' user@example.com ', 'ｕｓｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  'email %j is normalized',
  email => {
    expect(emailSchema.parse(email)).toBe('user@example.com');
  },
);

test('a barcode may be typed in groups', () => {
  expect(barcodeSchema.parse('4 901234-567894')).toBe('4901234567894');
});
