import type { AppServices } from '../../services/types';
import { createSerialTask } from '../../utils/createSerialTask';
import { deviceChanged } from '../device';
import { stateRestored } from '../reducer';
import type { AppStore } from '../types';
import {
  buildState,
  CATALOG_KEY,
  getEntries,
  getEntryName,
  getQueueKey,
  getUserKeyPrefix,
  stringifyValue,
} from './entries';
import { deserializeEntry, serializeEntry } from './format';

/** Caches can be fetched again, so their writes are batched. A new edit is written at once. */
const CACHE_WRITE_DELAY_MS = 1_000;

export interface Persistor {
  /** Writes every changed entry. */
  flush(): Promise<void>;
  /** Stops saving and removes the user's entries, except a queue that `shouldKeepQueue` retains. */
  close(shouldKeepQueue: boolean): Promise<void>;
}

/** Restores the stored state of `uid` into `store`, then saves each change to it. */
export async function openPersistor(
  store: AppStore,
  { storage, crashReporter }: AppServices,
  uid: string,
): Promise<Persistor> {
  const queueKey = getQueueKey(uid);
  const storedValues = new Map<string, unknown>();
  const unreadableKeys = new Set<string>();

  const listUserKeys = async () =>
    (await storage.getAllKeys()).filter(key =>
      key.startsWith(getUserKeyPrefix(uid)),
    );

  async function readEntry(key: string): Promise<void> {
    try {
      const text = await storage.getItem(key);
      if (text !== null) {
        storedValues.set(key, deserializeEntry(getEntryName(key), text));
      }
    } catch {
      unreadableKeys.add(key);
      // The caught error is not reported, because a JSON error message quotes the stored text.
      crashReporter.reportError(
        new Error(`reading stored entry name=${getEntryName(key)} failed`),
      );
    }
  }

  await Promise.all([CATALOG_KEY, ...(await listUserKeys())].map(readEntry));
  store.dispatch(stateRestored(buildState(storedValues)));
  store.dispatch(
    deviceChanged({ hasStorageFailed: unreadableKeys.has(queueKey) }),
  );

  // The last state of this user: the store is reset before `close` has finished writing.
  let state = store.getState();

  async function writeEntry(key: string, value: unknown): Promise<void> {
    if (storedValues.get(key) !== value && !unreadableKeys.has(key)) {
      await storage.setItem(
        key,
        serializeEntry(stringifyValue(key, value, state.device.today)),
      );
      storedValues.set(key, value);
    }
  }

  const writeQueue = createSerialTask(async () => {
    try {
      await writeEntry(queueKey, state.queue);
      store.dispatch(
        deviceChanged({ hasStorageFailed: unreadableKeys.has(queueKey) }),
      );
    } catch (error) {
      crashReporter.reportError(error);
      store.dispatch(deviceChanged({ hasStorageFailed: true }));
    }
  });

  const writeCaches = createSerialTask(async () => {
    const entries = getEntries(state, uid);
    for (const [key, value] of entries) {
      if (key !== queueKey) {
        await writeEntry(key, value).catch(crashReporter.reportError);
      }
    }
    for (const key of storedValues.keys()) {
      if (!entries.has(key)) {
        await storage.removeItem(key).catch(crashReporter.reportError);
        storedValues.delete(key);
      }
    }
  });

  // Caches go first: an acknowledged edit leaves the stored queue only once its record is stored.
  const flush = () => writeCaches().then(writeQueue);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe(() => {
    const previousState = state;
    if (store.getState().session.credentials?.uid !== uid) {
      return;
    }
    state = store.getState();
    if (state.queue.edits.length > previousState.queue.edits.length) {
      writeQueue();
    }
    // Not compared with `storedValues`, which would repeat a failing write every second.
    const previousEntries = getEntries(previousState, uid);
    if (
      [...getEntries(state, uid)].some(
        ([key, value]) => previousEntries.get(key) !== value,
      )
    ) {
      timer ??= setTimeout(() => {
        timer = undefined;
        flush();
      }, CACHE_WRITE_DELAY_MS);
    }
  });

  return {
    flush,
    async close(shouldKeepQueue) {
      unsubscribe();
      clearTimeout(timer);
      await flush();
      const keys = (await listUserKeys()).filter(
        key => !(shouldKeepQueue && key === queueKey),
      );
      await Promise.all(keys.map(key => storage.removeItem(key)));
    },
  };
}
