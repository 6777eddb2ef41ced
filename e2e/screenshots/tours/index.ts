import type { Tour } from '../tour';
import {
  visitDeletion,
  visitPaywall,
  visitRecovery,
  visitSavings,
  visitSettings,
  visitSignIn,
} from './account';
import {
  visitBarcode,
  visitBarcodeFallbacks,
  visitFridge,
  visitPhoto,
  visitReview,
  visitScan,
  visitVoice,
} from './capture';
import { visitCheckupForm, visitCheckupPhoto, visitHealth } from './health';
import { visitLargePantry, visitNewItem, visitPantry } from './pantry';
import {
  visitCooked,
  visitFoodsToAvoid,
  visitRecipeNotices,
  visitRecipes,
  visitSavedRecipes,
} from './recipes';
import {
  visitFamily,
  visitFamilyOwner,
  visitListGuest,
  visitListOwner,
  visitShopping,
} from './sharing';
import {
  visitEmpty,
  visitLoading,
  visitReadOnly,
  visitSyncFailures,
} from './states';

export const TOURS: Record<string, Tour> = {
  'sign-in': visitSignIn,
  recovery: visitRecovery,
  pantry: visitPantry,
  'new-item': visitNewItem,
  'large-pantry': visitLargePantry,
  photo: visitPhoto,
  scan: visitScan,
  review: visitReview,
  fridge: visitFridge,
  barcode: visitBarcode,
  'barcode-fallbacks': visitBarcodeFallbacks,
  voice: visitVoice,
  recipes: visitRecipes,
  'recipe-notices': visitRecipeNotices,
  'saved-recipes': visitSavedRecipes,
  cooked: visitCooked,
  'foods-to-avoid': visitFoodsToAvoid,
  shopping: visitShopping,
  'list-owner': visitListOwner,
  'list-guest': visitListGuest,
  family: visitFamily,
  'family-owner': visitFamilyOwner,
  health: visitHealth,
  'checkup-photo': visitCheckupPhoto,
  'checkup-form': visitCheckupForm,
  settings: visitSettings,
  deletion: visitDeletion,
  savings: visitSavings,
  paywall: visitPaywall,
  empty: visitEmpty,
  loading: visitLoading,
  'sync-failures': visitSyncFailures,
  'read-only': visitReadOnly,
};
