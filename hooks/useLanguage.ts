import { createContext, useContext } from 'react';

import type { Language } from '../services/api/generated';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}
