import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';

import type { System } from '../types';
import { deleteAllTemporaryFiles, deleteTemporaryFile } from './temporaryFiles';

export const system: System = {
  appVersion: getVersion(),
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  deleteTemporaryFile,
  deleteAllTemporaryFiles,
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
