import fc from 'fast-check';

import { createFakePush } from '../dev/standIns/fakePush';
import type { PantryItem } from '../services/api/generated';
import {
  addPantryItems,
  deletePantryItems,
  selectAllPantryItems,
  updatePantryItems,
} from '../store/pantry';
import { createRuntime } from '../store/runtime';
import { createMemoryStorage } from '../test-utils/createMemoryStorage';
import { createDraft } from '../utils/pantryDraft';
import type { TestUser } from './support/api';
import { expect, test } from './support/fixtures';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 15);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const CLIENT_COUNT = 3;
const HOUR_MS = 3_600_000;

/** `replayed` delivers each write now and once more after later writes. */
const NETWORK_MODES = [
  'online',
  'offline',
  'responseLost',
  'replayed',
] as const;

/** The app's own store, queue and sync engine, over a faulty network and with a wrong clock. */
async function createClient(
  user: TestUser,
  apiUrl: string,
  clockOffsetMs: number,
) {
  const delayedRequests: Request[] = [];
  const services = {
    storage: createMemoryStorage(),
    push: createFakePush('denied'),
    credentials: { load: async () => user },
    crashReporter: { setUserId() {}, reportError: console.error },
    system: { deleteAllTemporaryFiles: async () => {} },
    network: {
      apiUrl,
      async fetch(request: Request) {
        const mode = client.networkMode;
        if (mode === 'replayed' && request.method !== 'GET') {
          delayedRequests.push(request.clone());
        }
        const response = mode === 'offline' ? null : await fetch(request);
        if (!response || mode === 'responseLost') {
          throw new TypeError('Network request failed');
        }
        return response;
      },
    },
  };

  const client = {
    networkMode: 'online' as (typeof NETWORK_MODES)[number],
    runtime: createRuntime(services),
    listItems: () => selectAllPantryItems(client.runtime.store.getState()),
    dispatch(action) {
      const getRealTime = Date.now;
      Date.now = () => getRealTime() + clockOffsetMs;
      client.runtime.store.dispatch(action);
      Date.now = getRealTime;
    },
    replayRequests: () =>
      Promise.all(delayedRequests.splice(0).map(request => fetch(request))),
    async restart() {
      await client.runtime.flush();
      client.runtime = createRuntime(services);
      await client.runtime.restoration;
    },
  };
  await client.runtime.restoration;
  await client.runtime.sync.synchronize();
  return client;
}

const stepArbitrary = fc.record({
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  action: fc.constantFrom(
    'add',
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'sync',
    'switchNetwork',
    'replay',
    'restart',
  ),
  itemIndex: fc.nat(2),
  quantity: fc.integer({ min: 1, max: 999 }),
  networkMode: fc.constantFrom(...NETWORK_MODES),
});

const clockOffsetsArbitrary = fc.array(
  fc.integer({ min: -72 * HOUR_MS, max: 20 * HOUR_MS }),
  { minLength: CLIENT_COUNT, maxLength: CLIENT_COUNT },
);

const sortById = (items: PantryItem[]) =>
  [...items].sort((a, b) => a.id.localeCompare(b.id));

test('three clients converge on every item that nobody deleted', async ({
  api,
  baseURL,
}) => {
  test.setTimeout(RUN_COUNT * 20_000);

  const property = fc.asyncProperty(
    clockOffsetsArbitrary,
    fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }),
    async (clockOffsets, steps) => {
      const user = await api.signUp();
      await api.addPantryItems(user, [{ name: 'Milk' }, { name: 'Rice' }]);
      const clients = await Promise.all(
        clockOffsets.map(offset =>
          createClient(user, `${baseURL}/api`, offset),
        ),
      );
      const createdIds = new Set<string>();
      const deletedIds = new Set<string>();

      for (const {
        clientIndex,
        action,
        itemIndex,
        quantity,
        networkMode,
      } of steps) {
        const client = clients[clientIndex];
        const item = client.listItems()[itemIndex];
        const actions = {
          add: () =>
            client.dispatch(
              addPantryItems([createDraft({ name: 'Eggs', quantity })]),
            ),
          edit: () =>
            item &&
            client.dispatch(
              updatePantryItems([{ id: item.id, changes: { quantity } }]),
            ),
          delete: () =>
            item &&
            deletedIds.add(item.id) &&
            client.dispatch(deletePantryItems([item.id])),
          sync: () =>
            Promise.allSettled([
              client.runtime.sync.synchronize(),
              client.runtime.sync.drainQueue(),
            ]),
          switchNetwork: () => (client.networkMode = networkMode),
          replay: client.replayRequests,
          restart: client.restart,
        };
        await actions[action]();
        [...client.listItems(), ...(item ? [item] : [])].forEach(({ id }) =>
          createdIds.add(id),
        );
      }

      for (const client of clients) {
        client.networkMode = 'online';
        await client.runtime.sync.synchronize();
      }
      await Promise.all(clients.map(client => client.replayRequests()));
      await Promise.all(
        clients.map(client => client.runtime.sync.synchronize()),
      );

      const serverItems = sortById(await api.listPantryItems(user));
      expect(new Set(serverItems.map(item => item.id))).toEqual(
        new Set([...createdIds].filter(id => !deletedIds.has(id))),
      );
      for (const client of clients) {
        expect(sortById(client.listItems())).toEqual(serverItems);
      }
    },
  );

  await fc.assert(property, {
    numRuns: RUN_COUNT,
    seed: SEED,
    endOnFailure: true,
  });
});
