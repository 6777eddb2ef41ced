import { i18n } from '../../locales/i18n';
import { createFood } from '../../test-utils/factories';
import { buildFoodIndex } from '../../utils/foodSearch';
import { buildUnitIndex, parseEntry } from './parseEntry';

const FOODS = [
  createFood('potato', { names: { en: 'Potatoes', fr: 'Pommes de terre' } }),
  createFood('milk', {
    names: { en: 'Milk', ja: '牛乳', zh: '牛奶', ko: '우유' },
  }),
  createFood('lemon', { names: { en: 'Lemons' } }),
  createFood('onion', { names: { en: 'Onions' }, aliases: { en: ['onion'] } }),
  createFood('five_spice', { names: { en: '5 spice powder' } }),
];

const parse = (text, language = 'en') =>
  parseEntry(
    text,
    buildFoodIndex(FOODS, language),
    buildUnitIndex(i18n.getFixedT(language)),
    language,
  );

test.each([
  ['en', '2 kg potatoes', 'potatoes', 'potato', 2, 'kg'],
  ['en', '  1.5KG   Potatoes ', 'Potatoes', 'potato', 1.5, 'kg'],
  ['en', 'potatoes 500g', 'potatoes', 'potato', 500, 'g'],
  ['en', '1 1/2 lb potatoes', 'potatoes', 'potato', 1.5, 'lb'],
  ['en', '3 lemons', 'lemons', 'lemon', 3, 'piece'],
  ['en', 'lemons 3', 'lemons', 'lemon', 3, 'piece'],
  ['en', '½ onion', 'onion', 'onion', 0.5, 'piece'],
  ['en', '1 bottle milk', 'milk', 'milk', 1, 'bottle'],
  ['en', '2 packs of napkins', 'napkins', null, 2, 'pack'],
  ['en', 'sponges x4', 'sponges', null, 4, 'piece'],
  ['en', '4x sponges', 'sponges', null, 4, 'piece'],
  ['en', '2 can openers', 'can openers', null, 2, 'piece'],
  ['fr', '1,5 kg de pommes de terre', 'pommes de terre', 'potato', 1.5, 'kg'],
  ['fr', '2 bouteilles d’eau', 'eau', null, 2, 'bottle'],
  ['fr', '4 pains au chocolat', 'pains au chocolat', null, 4, 'piece'],
  ['ja', '牛乳２本', '牛乳', 'milk', 2, 'bottle'],
  ['ja', '牛乳　2', '牛乳', 'milk', 2, 'piece'],
  ['zh', '2瓶牛奶', '牛奶', 'milk', 2, 'bottle'],
  ['zh', '牛奶500毫升', '牛奶', 'milk', 500, 'ml'],
  ['ko', '우유 2개', '우유', 'milk', 2, 'piece'],
])(
  'reads the amount in %s %j',
  (language, text, name, foodId, quantity, unit) => {
    expect(parse(text, language)).toEqual({ name, foodId, quantity, unit });
  },
);

test.each([
  '7up',
  '2% milk',
  '5 spice powder',
  'Vitamin B12',
  'Omega 3',
  '00 flour',
  '0 lemons',
  '2000000 lemons',
  '12',
  '2 kg',
  '(a+)*[',
])('keeps %j whole as the name', text => {
  expect(parse(text)).toMatchObject({ name: text, quantity: null, unit: null });
});

test.each(['onion', 'Onions'])('finds the food of %j', text => {
  expect(parse(text).foodId).toBe('onion');
});
