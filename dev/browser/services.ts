import packageJson from '../../package.json';
import type { AppServices } from '../../services/types';
import { billing } from './standIns/billing';
import { camera } from './standIns/camera';
import { network } from './standIns/network';
import { pickers } from './standIns/pickers';
import { push } from './standIns/push';
import { sharing } from './standIns/sharing';
import { socialSignIn } from './standIns/socialSignIn';
import { speech } from './standIns/speech';
import { credentials, storage } from './standIns/storage';

export const browserServices: AppServices = {
  billing,
  camera,
  credentials,
  network,
  pickers,
  push,
  sharing,
  socialSignIn,
  speech,
  storage,
  crashReporter: { setUserId: () => {}, reportError: console.error },
  locale: {
    getLanguageTags: () => [...navigator.languages],
    getRegion: () =>
      new Intl.Locale(navigator.language).maximize().region ?? 'US',
  },
  system: {
    appVersion: packageJson.version,
    openSettings: async () =>
      console.info(
        'A phone opens its system settings here. Use the dev panel to change a permission.',
      ),
    hideSplashScreen: async () => {},
    deleteTemporaryFile: async () => {},
    deleteAllTemporaryFiles: async () => {},
    setKeepAwake: () => {},
  },
};
