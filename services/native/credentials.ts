import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';

import type { CredentialStore } from '../types';

const SESSION_SERVICE = 'app.ripely.session';
const DEVICE_SERVICE = 'app.ripely.device';

async function writeEntry(
  username: string,
  password: string,
  options: SetOptions,
): Promise<void> {
  const result = await setGenericPassword(username, password, {
    ...options,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`Writing keychain service "${options.service}" failed.`);
  }
}

export const credentialStore: CredentialStore = {
  async load() {
    const entry = await getGenericPassword({ service: SESSION_SERVICE });
    return entry ? { uid: entry.username, token: entry.password } : null;
  },

  // Background sync reads the token while the phone is locked.
  save: ({ uid, token }) =>
    writeEntry(uid, token, {
      service: SESSION_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  async clear() {
    await resetGenericPassword({ service: SESSION_SERVICE });
  },

  async loadDeviceTokens() {
    const entry = await getGenericPassword({ service: DEVICE_SERVICE });
    return entry ? JSON.parse(entry.password) : [];
  },

  // Without THIS_DEVICE_ONLY, an encrypted iOS backup restores the entry to the user's next phone.
  saveDeviceTokens: deviceTokens =>
    writeEntry('device', JSON.stringify(deviceTokens), {
      service: DEVICE_SERVICE,
      accessible: ACCESSIBLE.WHEN_UNLOCKED,
    }),
};
