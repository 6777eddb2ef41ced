import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import { FileSystem } from 'react-native-file-access';

import type { LocalFile, System } from '../types';

async function deleteTemporaryFile({ uri }: LocalFile): Promise<void> {
  // Android's document picker returns the original, as a content:// URI that `unlink` would delete.
  if (uri.startsWith('file://') && (await FileSystem.exists(uri))) {
    await FileSystem.unlink(uri);
  }
}

export const system: System = {
  appVersion: getVersion(),
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  deleteTemporaryFile,
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
