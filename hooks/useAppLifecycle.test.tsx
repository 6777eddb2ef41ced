import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import FlashMessage from 'react-native-flash-message';

import { showToast } from '../services/toast';
import {
  createErrorResponse,
  createTestPhone,
} from '../test-utils/createTestPhone';
import { renderWithRuntime } from '../test-utils/renderWithRuntime';
import { useAppLifecycle } from './useAppLifecycle';

let phone, runtime;

function LifecycleHost() {
  useAppLifecycle();
  return <FlashMessage animated={false} />;
}

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(100));

async function setAppState(appState) {
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener(appState)),
  );
  await advanceTimers();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({ remove: () => {} });
  phone = createTestPhone();
  phone.services.billing = { status: async () => ({ receipt: null }) };
  phone.services.network.onConnectivityChange = () => () => {};
  phone.services.network.openLiveSocket = () => () => {};
  runtime = await phone.signIn();
});

test('a session whose keychain was locked at launch opens in the foreground', async () => {
  const load = jest
    .spyOn(phone.services.credentials, 'load')
    .mockRejectedValue(new Error('User interaction is not allowed.'));
  runtime = await phone.launch();
  renderWithRuntime(runtime, <LifecycleHost />);
  await setAppState('background');
  load.mockRestore();

  await setAppState('active');

  expect(runtime.store.getState().session.status).toBe('signedIn');
});

test('an open session is not restored again in the foreground', async () => {
  const load = jest.spyOn(phone.services.credentials, 'load');
  renderWithRuntime(runtime, <LifecycleHost />);
  await setAppState('background');

  await setAppState('active');

  expect(load).not.toHaveBeenCalled();
});

test('an expired session hides the toast whose actions need it', async () => {
  renderWithRuntime(runtime, <LifecycleHost />);
  await advanceTimers();
  act(() => showToast('Milk added'));
  phone.server.intercept = () => createErrorResponse(401, 'unauthorized');

  await act(() => runtime.sync.synchronize().catch(() => {}));
  await advanceTimers();

  expect(screen.queryByText('Milk added')).toBeNull();
});
