import { LANGUAGE_TAGS, LANGUAGES } from '../utils/languages';
import { i18n } from './i18n';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const getMessages = language =>
  new Map(flattenMessages(i18n.getResourceBundle(language, 'translation')));

/** `count` is excluded, because a singular form may spell the number out. */
const listPlaceholders = text =>
  [...new Set(text.match(/{{(?!count)\w+/g))].sort();

describe.each(LANGUAGES)('%s', language => {
  const english = getMessages('en');
  const messages = getMessages(language);

  test('has every English key in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(
      LANGUAGE_TAGS[language],
    ).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category =>
            key.replace(PLURAL_SUFFIX, `_${category}`),
          )
        : key,
    );

    expect([...messages.keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('uses the placeholders of the English text', () => {
    const mismatchedKeys = [...messages]
      .filter(
        ([key, text]) =>
          english.has(key) &&
          String(listPlaceholders(text)) !==
            String(listPlaceholders(english.get(key))),
      )
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });
});

test.each([
  ['Marie', 'Liste de Marie'],
  ['Anna', 'Liste d’Anna'],
  ['Émile', 'Liste d’Émile'],
])('French names the list of %s "%s"', (name, expected) => {
  expect(i18n.t('shopping.guestListName.user', { lng: 'fr', name })).toBe(
    expected,
  );
});
