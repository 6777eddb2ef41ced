import { deserializeEntry, serializeEntry } from './format';

const migrations = [
  (_, value) => `${value} v2`,
  (name, value) => `${value} v3 of ${name}`,
];

test('an old entry passes through every later migration in order', () => {
  expect(
    deserializeEntry('queue', serializeEntry('"v1"', []), migrations),
  ).toBe('v1 v2 v3 of queue');
});

test('a current entry is not migrated', () => {
  expect(
    deserializeEntry('queue', serializeEntry('"v3"', migrations), migrations),
  ).toBe('v3');
});
