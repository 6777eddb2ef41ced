import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { credentialStore } from './credentials';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const credentials = { uid: 'user-1', token: 'jwt' };

test('loads stored credentials', async () => {
  getGenericPassword.mockResolvedValue({ username: 'user-1', password: 'jwt' });

  expect(await credentialStore.load()).toEqual(credentials);
});

test('resolves to null when nothing is stored', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await credentialStore.load()).toBeNull();
});

test('rejects when the keychain denies access, which is not a sign-out', async () => {
  getGenericPassword.mockRejectedValue(new Error('interaction not allowed'));

  await expect(credentialStore.load()).rejects.toThrow(
    'interaction not allowed',
  );
});

test('stores a token that background sync can read and backups omit', async () => {
  setGenericPassword.mockResolvedValue({});

  await credentialStore.save(credentials);

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('rejects when the write fails', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(credentialStore.save(credentials)).rejects.toThrow('failed');
});

test('clearing the session keeps the device tokens', async () => {
  const entries = new Map();
  setGenericPassword.mockImplementation((username, password, { service }) =>
    entries.set(service, { username, password }),
  );
  getGenericPassword.mockImplementation(({ service }) => entries.get(service));
  resetGenericPassword.mockImplementation(({ service }) =>
    entries.delete(service),
  );
  await credentialStore.saveDeviceTokens(['digest']);
  await credentialStore.save(credentials);

  await credentialStore.clear();

  expect(await credentialStore.loadDeviceTokens()).toEqual(['digest']);
});
