import { resolveLanguage } from './languages';

test.each([
  [['ja-JP'], 'ja'],
  [['zh-Hans-CN'], 'zh'],
  [['de-DE', 'fr-CH'], 'fr'],
  [['de-DE'], 'en'],
])('tags %j resolve to %s', (tags, expected) => {
  expect(resolveLanguage(tags)).toBe(expected);
});
