import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    en: { translation: en },
    fr: { translation: fr },
    ja: { translation: ja },
    ko: { translation: ko },
    zh: { translation: zh },
  },
  // React Native renders text as text, so nothing needs HTML escaping.
  interpolation: { escapeValue: false },
});

// `{{name, de}}` prefixes the French preposition, which elides before a vowel.
i18n.services.formatter?.add('de', (name = '') =>
  /^[aeiouæœ]/i.test(name.normalize('NFD')) ? `d’${name}` : `de ${name}`,
);
