import type { CredentialStore, KeyValueStorage } from '../../../services/types';

const CREDENTIALS_KEY = 'keychain';
const DEVICE_TOKEN_KEY = 'keychain/device';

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
  loadDeviceToken: () => storage.getItem(DEVICE_TOKEN_KEY),
  saveDeviceToken: value => storage.setItem(DEVICE_TOKEN_KEY, value),
};
