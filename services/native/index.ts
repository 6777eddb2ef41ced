import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';

import type { AppServices } from '../types';
import { unavailableBilling } from './billing';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { credentialStore } from './credentials';
import { deviceLocale } from './locale';
import { createNetwork } from './network';
import { pickers } from './pickers';
import { createPush } from './push';
import { sharing } from './sharing';
import { createSocialSignIn } from './socialSignIn';
import { createSpeech } from './speech';
import { system } from './system';

export function createNativeServices(apiUrl: string): AppServices {
  return {
    // First, so that it reports a failure of the others.
    crashReporter: createCrashReporter(Config.BUGSNAG_API_KEY),
    billing: unavailableBilling,
    camera,
    credentials: credentialStore,
    locale: deviceLocale,
    network: createNetwork(apiUrl),
    pickers,
    push: createPush(),
    sharing,
    socialSignIn: createSocialSignIn({
      webClientId: Config.GOOGLE_WEB_CLIENT_ID,
      iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
    }),
    speech: createSpeech(),
    storage: createAsyncStorage('ripely'),
    system,
  };
}
