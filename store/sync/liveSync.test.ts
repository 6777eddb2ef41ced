import {
  createErrorResponse,
  createTestPhone,
} from '../../test-utils/createTestPhone';
import { createDraft } from '../../utils/pantryDraft';
import { addPantryItems } from '../pantry';
import { startLiveSync } from './liveSync';

let server, store, openLiveSocket, requestedPaths, stopLiveSync;

beforeEach(async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  const runtime = await phone.signIn();
  ({ server } = phone);
  ({ store } = runtime);
  openLiveSocket = jest.fn(() => () => {});
  stopLiveSync = startLiveSync(
    store,
    runtime.sync,
    { openLiveSocket },
    'token',
  );
  await jest.advanceTimersByTimeAsync(100);
  requestedPaths = [];
  server.intercept = ({ url }) => {
    requestedPaths.push(new URL(url).pathname);
  };
});

const getSocketHandlers = () => openLiveSocket.mock.lastCall[1];

test('a message fetches only its container', async () => {
  getSocketHandlers().onMessage('{"containerId": "mika-pantry"}');
  await jest.advanceTimersByTimeAsync(100);

  expect(requestedPaths).toEqual(['/pantries/mika-pantry/items']);
});

test('a sync runs every 30 seconds without any message', async () => {
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requestedPaths).toEqual(['/sync', '/sync']);
});

test('a closed socket is reopened', async () => {
  getSocketHandlers().onClose();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(openLiveSocket).toHaveBeenCalledTimes(2);
});

test('a failed write is retried', async () => {
  server.intercept = jest
    .fn()
    .mockReturnValueOnce(createErrorResponse(500, 'server_error'));

  store.dispatch(addPantryItems([createDraft({ name: 'Milk' })]));
  await jest.advanceTimersByTimeAsync(1_500);

  expect(server.writes).toHaveLength(1);
});

test('nothing is requested after stopping', async () => {
  stopLiveSync();
  getSocketHandlers().onClose();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requestedPaths).toEqual([]);
});
