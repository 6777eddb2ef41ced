import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { CredentialStore } from '../types';

const service = 'app.ripely.session';

export const credentialStore: CredentialStore = {
  async load() {
    const entry = await getGenericPassword({ service });
    return entry ? { uid: entry.username, token: entry.password } : null;
  },

  async save({ uid, token }) {
    // Background sync reads the token while the phone is locked.
    const result = await setGenericPassword(uid, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Writing keychain service "${service}" failed.`);
    }
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
