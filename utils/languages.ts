import type { Language } from '../services/api/generated';

export const LANGUAGE_TAGS: Record<Language, string> = {
  en: 'en-US',
  ja: 'ja-JP',
  zh: 'zh-CN',
  fr: 'fr-FR',
  ko: 'ko-KR',
};

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
  zh: '简体中文',
  fr: 'Français',
  ko: '한국어',
};

export const LANGUAGES = Object.keys(LANGUAGE_TAGS) as Language[];

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  const matches = languageTags.map(tag =>
    LANGUAGES.find(language => language === tag.split('-')[0]),
  );
  return matches.find(Boolean) ?? 'en';
}
