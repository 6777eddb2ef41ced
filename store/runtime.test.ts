import {
  createErrorResponse,
  createTestPhone,
} from '../test-utils/createTestPhone';
import { createSyncState } from '../test-utils/factories';
import { addCalendarDays, getToday } from '../utils/dates';
import { createDraft } from '../utils/pantryDraft';
import { profileChanged } from './account';
import { runBackgroundSync } from './backgroundSync';
import {
  addPantryItems,
  getArchiveUpdate,
  getDeductionUpdate,
  selectActiveItems,
  selectAllPantryItems,
  updatePantryItems,
} from './pantry';

const QUEUE_KEY = 'ripely/user/mika/queue';

let phone, runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = createTestPhone();
  runtime = await phone.signIn();
});

const addMilk = (fields = {}) =>
  runtime.store.dispatch(
    addPantryItems([
      createDraft({
        name: 'Milk',
        expiryDate: addCalendarDays(getToday(), 10),
        ...fields,
      }),
    ]),
  );
const listNames = ({ store }) =>
  selectActiveItems(store.getState()).map(item => item.name);
const getMilk = () => selectAllPantryItems(runtime.store.getState())[0];

describe('storage', () => {
  test('a restart restores synced items without a request', async () => {
    addMilk();
    await runtime.sync.drainQueue();
    await runtime.flush();
    phone.server.intercept = () =>
      Promise.reject(new TypeError('Network request failed'));

    expect(listNames(await phone.launch())).toEqual(['Milk']);
  });

  test('a new edit is stored without delay', async () => {
    addMilk();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.storedValues.get(QUEUE_KEY)).toContain('Milk');
  });

  test.each([
    ['corrupt', '{"version'],
    ['from a newer release', '{"version":99,"value":{}}'],
  ])('an entry that is %s is not overwritten', async (_, text) => {
    await runtime.flush();
    phone.storedValues.set(QUEUE_KEY, text);
    runtime = await phone.launch();

    addMilk();
    await runtime.flush();

    expect(phone.storedValues.get(QUEUE_KEY)).toBe(text);
  });

  test('a failed write of the queue is flagged for the user', async () => {
    phone.services.storage.setItem = () =>
      Promise.reject(new Error('disk full'));

    addMilk();
    await runtime.flush();

    expect(runtime.store.getState().device.hasStorageFailed).toBe(true);
  });

  test('a failed write is not repeated until the state changes', async () => {
    const setItem = jest.fn().mockRejectedValue(new Error('disk full'));
    phone.services.storage.setItem = setItem;
    addMilk();
    await jest.advanceTimersByTimeAsync(5_000);
    setItem.mockClear();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(setItem).not.toHaveBeenCalled();
  });

  test('signing out removes everything but the queue and the catalog', async () => {
    await runtime.signOut();

    expect([...phone.storedValues.keys()].sort()).toEqual([
      'ripely/catalog',
      QUEUE_KEY,
    ]);
  });

  test('erasing the session removes the queue too', async () => {
    await runtime.eraseSession();

    expect([...phone.storedValues.keys()]).toEqual(['ripely/catalog']);
  });
});

describe('temporary files', () => {
  test.each([
    ['a launch', () => phone.launch()],
    ['signing out', () => runtime.signOut()],
    ['erasing the session', () => runtime.eraseSession()],
  ])('are deleted by %s', async (_name, runAction) => {
    const { deleteAllTemporaryFiles } = phone.services.system;
    deleteAllTemporaryFiles.mockClear();

    await runAction();

    expect(deleteAllTemporaryFiles).toHaveBeenCalledTimes(1);
  });
});

describe('a token that expires with an edit queued', () => {
  beforeEach(async () => {
    addMilk();
    phone.server.intercept = () => createErrorResponse(401, 'unauthorized');
    await runtime.sync.drainQueue().catch(() => {});
    await jest.advanceTimersByTimeAsync(0);
    phone.server.intercept = () => undefined;
  });

  test('signs the user out', () => {
    expect(runtime.store.getState().session.status).toBe('expired');
  });

  test('sends the edit after the same user signs in', async () => {
    await phone.signIn('mika');

    expect(phone.server.writes.map(write => write.item.name)).toEqual(['Milk']);
  });

  test('keeps the edit from another user', async () => {
    const otherRuntime = await phone.signIn('ken');

    expect([listNames(otherRuntime), phone.server.writes]).toEqual([[], []]);
  });
});

test('a new session does not inherit the failed sync of an expired one', async () => {
  phone.server.intercept = () => createErrorResponse(401, 'unauthorized');
  await runtime.sync.synchronize().catch(() => {});
  await jest.advanceTimersByTimeAsync(0);

  await runtime.signIn({ uid: 'mika', token: 'new-token' });

  expect(runtime.store.getState().device.hasSyncFailed).toBe(false);
});

test("overlapping sign-ins store nothing of the next user under the first user's keys", async () => {
  await runtime.signOut();
  const credentials = { uid: 'mika', token: 'mika-token' };
  await Promise.all([runtime.signIn(credentials), runtime.signIn(credentials)]);
  await runtime.signOut();
  phone.server.syncState = createSyncState('noa');

  await runtime.signIn({ uid: 'noa', token: 'noa-token' });
  await runtime.sync.synchronize();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(
    [...phone.storedValues.keys()].filter(key => key.includes('/user/mika/')),
  ).toEqual([QUEUE_KEY]);
});

test('a response that arrives after signing out is discarded', async () => {
  let sendResponse;
  phone.server.intercept = ({ url }) =>
    url.endsWith('/sync') && new Promise(resolve => (sendResponse = resolve));
  const pendingSync = runtime.sync.synchronize().catch(() => {});
  await jest.advanceTimersByTimeAsync(0);

  await runtime.signOut();
  sendResponse();
  await pendingSync;

  expect(runtime.store.getState().account.syncState).toBeNull();
});

test('using 0.1 three times from 0.3 archives the item at exactly 0', () => {
  addMilk({ quantity: 0.3 });

  for (const amount of [0.1, 0.1, 0.1]) {
    runtime.store.dispatch(
      updatePantryItems([getDeductionUpdate(getMilk(), amount)]),
    );
  }

  expect(getMilk()).toMatchObject({ quantity: 0, status: 'used' });
});

describe('reminders', () => {
  const listBodies = () =>
    phone.services.push.scheduled.get().map(notification => notification.body);

  beforeEach(async () => {
    addMilk();
    await runtime.flush();
  });

  test('follow a change of the lead time', async () => {
    runtime.store.dispatch(profileChanged({ reminderDays: 1 }));
    await jest.advanceTimersByTimeAsync(500);

    expect(listBodies()).toEqual(['Expires tomorrow. Use it soon.']);
  });

  test('follow a change of the language', async () => {
    runtime.store.dispatch(profileChanged({ language: 'ja' }));
    await runtime.flush();

    expect(listBodies()).toEqual(['期限まであと3日です。早めに使いましょう。']);
  });

  test('are cancelled when the item is used', async () => {
    runtime.store.dispatch(
      updatePantryItems([getArchiveUpdate(getMilk(), 'used')]),
    );
    await runtime.flush();

    expect(listBodies()).toEqual([]);
  });

  test('are cancelled by signing out', async () => {
    await runtime.signOut();

    expect(listBodies()).toEqual([]);
  });

  test('are scheduled by a background sync whose request hangs', async () => {
    await phone.services.push.cancel(getMilk().id);
    phone.server.intercept = () => new Promise(() => {});

    void runBackgroundSync(phone.services);
    await jest.advanceTimersByTimeAsync(0);

    expect(listBodies()).toHaveLength(1);
  });

  test('are updated by a background sync', async () => {
    phone.server.syncState.profile.reminderDays = 7;

    await runBackgroundSync(phone.services);

    expect(listBodies()).toEqual(['Expires in 7 days. Use it soon.']);
  });
});
