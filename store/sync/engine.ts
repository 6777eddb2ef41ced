import { createSerialTask } from '../../utils/createSerialTask';
import { deviceChanged } from '../device';
import type { AppStore } from '../types';
import {
  fetchChangedCatalog,
  fetchChangedContainers,
  fetchContainer,
  fetchSyncState,
  sendPendingProfile,
  sendQueuedEdits,
} from './requests';

/** Every method rejects with an `ApiError` when a request fails. */
export interface SyncEngine {
  /** Resolves once the queue is empty. */
  drainQueue(): Promise<void>;
  /** Sends everything pending and fetches everything that changed before the call. */
  synchronize(): Promise<void>;
  synchronizeContainer(containerId: string): Promise<void>;
}

/** Serializes each kind of request, so that edits keep their order and no stale response is applied. */
export function createSyncEngine({ dispatch, getState }: AppStore): SyncEngine {
  const drainQueue = createSerialTask(() => dispatch(sendQueuedEdits()));

  const synchronizeAccount = createSerialTask(async () => {
    await dispatch(sendPendingProfile());
    // Screens open once the sync state has arrived, and drafts take their dates from the catalog.
    if (getState().catalog.version === null) {
      await dispatch(fetchChangedCatalog());
    }
    await dispatch(fetchSyncState());
    await Promise.all([
      dispatch(fetchChangedContainers()),
      dispatch(fetchChangedCatalog()),
    ]);
  });

  const changedContainerIds = new Set<string>();
  const fetchAnnouncedChanges = createSerialTask(async () => {
    // Each write of this phone is announced too, so one fetch after the last write serves them all.
    await Promise.allSettled([drainQueue()]);
    const containerIds = [...changedContainerIds];
    changedContainerIds.clear();
    await Promise.all(
      containerIds.map(containerId => dispatch(fetchContainer(containerId))),
    );
  });

  return {
    drainQueue,
    async synchronize() {
      try {
        await Promise.all([drainQueue(), synchronizeAccount()]);
        dispatch(deviceChanged({ hasSyncFailed: false }));
      } catch (error) {
        dispatch(deviceChanged({ hasSyncFailed: true }));
        throw error;
      }
    },
    synchronizeContainer(containerId) {
      changedContainerIds.add(containerId);
      return fetchAnnouncedChanges();
    },
  };
}
