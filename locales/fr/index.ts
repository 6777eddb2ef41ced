import account from './account.json';
import auth from './auth.json';
import capture from './capture.json';
import common from './common.json';
import errors from './errors.json';
import family from './family.json';
import health from './health.json';
import home from './home.json';
import pantry from './pantry.json';
import paywall from './paywall.json';
import recipes from './recipes.json';
import savings from './savings.json';
import settings from './settings.json';
import shopping from './shopping.json';
import sync from './sync.json';
import units from './units.json';
import validation from './validation.json';

export const fr = {
  account,
  auth,
  capture,
  common,
  errors,
  family,
  health,
  home,
  pantry,
  paywall,
  recipes,
  savings,
  settings,
  shopping,
  sync,
  units,
  validation,
};
