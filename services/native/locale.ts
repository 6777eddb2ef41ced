import { getCountry, getLocales } from 'react-native-localize';

import type { DeviceLocale } from '../types';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getRegion: getCountry,
};
