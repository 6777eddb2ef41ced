import {
  createErrorResponse,
  createTestPhone,
} from '../../test-utils/createTestPhone';
import { createContainer, createPantryItem } from '../../test-utils/factories';
import { createDraft } from '../../utils/pantryDraft';
import { profileChanged, selectHasAccount, selectProfile } from '../account';
import {
  addPantryItems,
  deletePantryItems,
  selectActiveItems,
  updatePantryItems,
} from '../pantry';
import { pageFetched } from './containers';
import { recoverRefusedItems } from './edits';

let server, store, sync;

beforeEach(async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  server = phone.server;
  ({ store, sync } = await phone.signIn());
});

const addItem = name =>
  store.dispatch(addPantryItems([createDraft({ name })]))[0];
const listNames = () =>
  selectActiveItems(store.getState())
    .map(item => item.name)
    .sort();
const receiveRecord = (revision, item) =>
  store.dispatch(
    pageFetched({
      containerId: 'mika-pantry',
      records: [{ id: 'item', revision, item }],
      cursor: revision,
    }),
  );

test('an edit is displayed before it is sent', () => {
  addItem('Milk');

  expect(listNames()).toEqual(['Milk']);
});

test('edits are sent in order', async () => {
  const id = addItem('Milk');
  store.dispatch(updatePantryItems([{ id, changes: { name: 'Oat milk' } }]));
  store.dispatch(deletePantryItems([id]));

  await sync.drainQueue();

  expect(server.writes.map(write => write.item?.name)).toEqual([
    'Milk',
    'Oat milk',
    undefined,
  ]);
});

test('an edit is stamped after the version that it edits, even on a slow clock', () => {
  receiveRecord(1, createPantryItem({ updatedAt: '2099-01-01T00:00:00.000Z' }));

  store.dispatch(updatePantryItems([{ id: 'item', changes: { quantity: 2 } }]));

  expect(store.getState().queue.edits[0].item.updatedAt).toBe(
    '2099-01-01T00:00:00.001Z',
  );
});

test('a tombstone hides a queued edit', () => {
  receiveRecord(1, createPantryItem());
  store.dispatch(updatePantryItems([{ id: 'item', changes: { quantity: 2 } }]));

  receiveRecord(2, null);

  expect(listNames()).toEqual([]);
});

test('a late record does not replace a higher revision', () => {
  receiveRecord(2, createPantryItem({ name: 'New' }));

  receiveRecord(1, createPantryItem({ name: 'Old' }));

  expect(listNames()).toEqual(['New']);
});

test('an acknowledged write does not move the cursor', async () => {
  addItem('Milk');

  await sync.drainQueue();

  expect(store.getState().containers['mika-pantry'].cursor).toBe(0);
});

test('every page of a changed container is fetched', async () => {
  server.syncState.containers[0].revision = 2;
  server.intercept = ({ url }) => {
    const since = new URL(url).searchParams.get('since');
    const cursor = Number(since) + 1;
    const item = createPantryItem({
      id: `item-${cursor}`,
      name: `Page ${cursor}`,
    });
    return (
      since &&
      Response.json({
        records: [{ id: item.id, revision: cursor, item }],
        cursor,
        hasMore: cursor < 2,
      })
    );
  };

  await sync.synchronize();

  expect(listNames()).toEqual(['Page 1', 'Page 2']);
});

test.each([
  ['a 5xx', () => createErrorResponse(503, 'server_error')],
  ['a 429', () => createErrorResponse(429, 'rate_limited')],
  ['a captive portal', () => new Response('<html>', { status: 403 })],
  [
    'a network failure',
    () => Promise.reject(new TypeError('Network request failed')),
  ],
])('%s keeps the edit queued', async (_, intercept) => {
  server.intercept = intercept;
  addItem('Milk');

  await sync.drainQueue().catch(() => {});

  expect(store.getState().queue.edits).toHaveLength(1);
});

test('a failure keeps only the edits that were not acknowledged', async () => {
  addItem('Milk');
  const failingId = addItem('Rice');
  server.intercept = ({ url }) =>
    url.includes(failingId) && createErrorResponse(503, 'server_error');

  await sync.drainQueue().catch(() => {});

  expect(store.getState().queue.edits.map(edit => edit.itemId)).toEqual([
    failingId,
  ]);
});

test('a hanging request times out as offline', async () => {
  server.intercept = ({ signal }) =>
    new Promise((_, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  addItem('Milk');

  const outcome = sync.drainQueue().catch(error => error.code);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('offline');
});

test('a permanent refusal does not block the queue', async () => {
  const refusedId = addItem('Milk');
  addItem('Rice');
  server.intercept = ({ url }) =>
    url.includes(refusedId) && createErrorResponse(403, 'read_only');

  await sync.drainQueue();

  expect(server.writes.map(write => write.item.name)).toEqual(['Rice']);
});

describe('after losing access to a family pantry', () => {
  beforeEach(async () => {
    const ownState = server.syncState;
    const familyPantry = createContainer('family-pantry', {
      ownerType: 'family',
      ownerId: 'family',
    });
    server.syncState = {
      ...ownState,
      pantryId: familyPantry.id,
      containers: [...ownState.containers, familyPantry],
    };
    await sync.synchronize();
    addItem('Milk');
    server.syncState = ownState;
    server.intercept = ({ url }) =>
      url.includes(familyPantry.id) && createErrorResponse(404, 'not_found');
    await sync.synchronize();
  });

  test('its cache is dropped', () => {
    expect(store.getState().containers).not.toHaveProperty('family-pantry');
  });

  test('a refused new item can be kept in the own pantry', () => {
    store.dispatch(recoverRefusedItems());

    expect(listNames()).toEqual(['Milk']);
  });
});

test('a setting changed offline is sent by the next sync', async () => {
  store.dispatch(profileChanged({ reminderDays: 7 }));

  await sync.synchronize();

  expect([
    server.syncState.profile.reminderDays,
    selectProfile(store.getState()).reminderDays,
  ]).toEqual([7, 7]);
});

test('a first sync opens no account without the catalog', async () => {
  const phone = createTestPhone();
  phone.server.intercept = ({ url }) =>
    url.endsWith('/catalog') && createErrorResponse(500, 'server_error');
  const runtime = await phone.launch();
  await runtime.signIn({ uid: 'mika', token: 'mika-token' });

  await Promise.allSettled([runtime.sync.synchronize()]);

  expect(selectHasAccount(runtime.store.getState())).toBe(false);
});
