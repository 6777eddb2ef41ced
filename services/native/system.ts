import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';

import type { System } from '../types';

export const system: System = {
  appVersion: getVersion(),
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
