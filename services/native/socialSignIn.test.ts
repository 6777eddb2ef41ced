import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createSocialSignIn } from './socialSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isErrorWithCode: error => 'code' in error,
}));

const clientIds = { webClientId: 'web', iosClientId: 'ios' };
const { signIn, requestAppleAuthorizationCode } = createSocialSignIn(clientIds);

test.each([
  ['ios', clientIds, ['apple', 'google']],
  ['ios', { webClientId: 'web' }, ['apple']],
  ['android', { webClientId: 'web' }, ['google']],
  ['android', { webClientId: '' }, []],
])('on %s with %j offers %j', (platform, configuredIds, expectedProviders) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createSocialSignIn(configuredIds).providers).toEqual(
    expectedProviders,
  );
});

describe('Apple', () => {
  test('returns the token with the raw nonce', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'jwt',
      nonce: 'raw',
      fullName: { givenName: 'Mina' },
    });

    expect(await signIn('apple')).toEqual({
      idToken: 'jwt',
      nonce: 'raw',
      displayName: 'Mina',
    });
  });

  test('resolves to null on cancellation', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });

    expect(await signIn('apple')).toBeNull();
  });

  test('rejects when authorization fails', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1004' });

    await expect(signIn('apple')).rejects.toEqual({ code: '1004' });
  });
});

describe('an Apple authorization code', () => {
  test('comes from a new authorization', async () => {
    appleAuth.performRequest.mockResolvedValue({ authorizationCode: 'code' });

    expect(await requestAppleAuthorizationCode()).toBe('code');
  });

  test('is null on cancellation', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });

    expect(await requestAppleAuthorizationCode()).toBeNull();
  });

  test('rejects when the response has none', async () => {
    appleAuth.performRequest.mockResolvedValue({ authorizationCode: null });

    await expect(requestAppleAuthorizationCode()).rejects.toThrow(
      'authorizationCode=null',
    );
  });
});

describe('Google', () => {
  test('returns the token', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'jwt', user: { name: 'Mina' } },
    });

    expect(await signIn('google')).toEqual({
      idToken: 'jwt',
      nonce: null,
      displayName: 'Mina',
    });
  });

  test('resolves to null on cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await signIn('google')).toBeNull();
  });

  test('rejects a response without a token', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: null, user: {} },
    });

    await expect(signIn('google')).rejects.toThrow('no ID token');
  });

  test('rejects without Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce({
      code: 'PLAY_SERVICES_NOT_AVAILABLE',
    });

    await expect(signIn('google')).rejects.toEqual({
      code: 'PLAY_SERVICES_NOT_AVAILABLE',
    });
  });
});
