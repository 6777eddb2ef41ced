import type { Tour } from '../tour';
import { visitPaywall, visitSettings, visitSignIn } from './account';
import { visitBarcode, visitPhoto, visitVoice } from './capture';
import { visitHealth } from './health';
import { visitLargePantry, visitPantry } from './pantry';
import { visitRecipes } from './recipes';
import { visitFamily, visitShopping } from './sharing';
import { visitEmpty, visitLoading, visitReadOnly } from './states';

export const TOURS: Record<string, Tour> = {
  'sign-in': visitSignIn,
  pantry: visitPantry,
  'large-pantry': visitLargePantry,
  photo: visitPhoto,
  barcode: visitBarcode,
  voice: visitVoice,
  recipes: visitRecipes,
  shopping: visitShopping,
  family: visitFamily,
  health: visitHealth,
  settings: visitSettings,
  paywall: visitPaywall,
  empty: visitEmpty,
  loading: visitLoading,
  'read-only': visitReadOnly,
};
