import type { CredentialStore, KeyValueStorage } from '../../../services/types';

const CREDENTIALS_KEY = 'keychain';
const DEVICE_TOKENS_KEY = 'keychain/device';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const credentials: CredentialStore = {
  load: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  save: value => storage.setItem(CREDENTIALS_KEY, JSON.stringify(value)),
  clear: () => storage.removeItem(CREDENTIALS_KEY),
  loadDeviceTokens: async () =>
    JSON.parse(localStorage.getItem(DEVICE_TOKENS_KEY) ?? '[]'),
  saveDeviceTokens: value =>
    storage.setItem(DEVICE_TOKENS_KEY, JSON.stringify(value)),
};
