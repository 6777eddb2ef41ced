import Bugsnag from '@bugsnag/react-native';
import { NativeModules } from 'react-native';

import { createCrashReporter } from './crashReporter';

// Bugsnag's JavaScript runs as is; only its native module is replaced.
jest.mock('@bugsnag/react-native', () => {
  global.RN$Bridgeless = true;
  const modules = require('react-native').NativeModules;
  modules.BugsnagReactNativeEmitter = {
    addListener() {},
    removeListeners() {},
  };
  modules.BugsnagReactNative = {
    configure: () => ({
      apiKey: '0'.repeat(32),
      autoDetectErrors: false,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
    }),
    dispatch: jest.fn(),
    getPayloadInfo: () => ({
      app: {},
      device: {},
      breadcrumbs: [],
      threads: [],
    }),
    leaveBreadcrumb: jest.fn(),
    updateUser: jest.fn(),
  };
  return jest.requireActual('@bugsnag/react-native');
});

const nativeClient = NativeModules.BugsnagReactNative;

test('does not start Bugsnag without an API key', () => {
  const start = jest.spyOn(Bugsnag, 'start');

  createCrashReporter('').setUserId('user-1');

  expect(start).not.toHaveBeenCalled();
});

describe('with an API key', () => {
  let crashReporter;

  beforeAll(() => {
    jest.spyOn(console, 'debug').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    crashReporter = createCrashReporter('0'.repeat(32));
  });

  async function reportError(error) {
    crashReporter.reportError(error);
    await new Promise(setImmediate);
    return nativeClient.dispatch.mock.lastCall[0];
  }

  test('reports the error class', async () => {
    const payload = await reportError(new RangeError('out of range'));

    expect(payload.errors[0].errorClass).toBe('RangeError');
  });

  test('attaches the user ID', async () => {
    crashReporter.setUserId('user-1');

    expect((await reportError(new Error())).user).toEqual({ id: 'user-1' });
  });

  test.each([
    ['a message', new Error('cannot parse Camembert')],
    [
      'a cause',
      new Error('failed', { cause: { name: 'x', item: 'Camembert' } }),
    ],
    ['a thrown object', { item: 'Camembert' }],
  ])('sends no content from %s', async (_description, error) => {
    expect(JSON.stringify(await reportError(error))).not.toContain('Camembert');
  });

  test('records no breadcrumbs', () => {
    Bugsnag.leaveBreadcrumb('Camembert');

    expect(nativeClient.leaveBreadcrumb).not.toHaveBeenCalled();
  });
});
