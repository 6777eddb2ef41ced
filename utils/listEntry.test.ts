import { getNameKey } from './listEntry';

test.each([
  ['onion', 'Onions'],
  ['tomato', 'Tomatoes'],
  ['battery', 'Batteries'],
  ['sponge', 'Sponges'],
  ['cookie', 'Cookies'],
  ['glass', 'Glasses'],
  ['box', 'Boxes'],
  ['chili', 'Chilies'],
  ['pomme de terre', 'Pommes de terre'],
  ['poireau', 'Poireaux'],
  ['たまご', 'タマゴ'],
])('%s and %s are the same name', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test.each([
  ['Whole milk', 'Lactose-free milk'],
  ['Vitamin E', 'Vitamin S'],
  ['Tape', 'Taps'],
  ['Canes', 'Cans'],
  ['Pan', 'Panties'],
])('%s and %s are different names', (first, second) => {
  expect(getNameKey(first)).not.toBe(getNameKey(second));
});
