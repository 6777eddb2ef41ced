import type { Network, Unsubscribe } from '../../services/types';
import type { AppStore } from '../types';
import { createBackoff } from './backoff';
import type { SyncEngine } from './engine';

const POLL_INTERVAL_MS = 30_000;

interface LiveMessage {
  /** Null when the user's profile, plan or set of containers changed. */
  containerId: string | null;
}

/** Keeps the store current until the returned function is called. */
export function startLiveSync(
  store: AppStore,
  engine: SyncEngine,
  network: Network,
  token: string,
): Unsubscribe {
  let isStopped = false;
  let closeSocket: Unsubscribe;
  const syncBackoff = createBackoff(synchronize);
  const socketBackoff = createBackoff(openSocket);

  function scheduleRetry(): void {
    if (!isStopped) {
      syncBackoff.scheduleRetry();
    }
  }

  function synchronize(): void {
    engine.synchronize().then(syncBackoff.reset, scheduleRetry);
  }

  function openSocket(): void {
    closeSocket = network.openLiveSocket(token, {
      onOpen() {
        socketBackoff.reset();
        synchronize();
      },
      onMessage(data) {
        const { containerId }: LiveMessage = JSON.parse(data);
        if (containerId !== null && store.getState().containers[containerId]) {
          engine.synchronizeContainer(containerId).catch(scheduleRetry);
        } else {
          synchronize();
        }
      },
      onClose() {
        if (!isStopped) {
          socketBackoff.scheduleRetry();
          // If the session was revoked, the sync request's 401 signs the user out.
          scheduleRetry();
        }
      },
    });
  }

  let previousState = store.getState();
  const unsubscribe = store.subscribe(() => {
    const { queue, account } = previousState;
    const state = store.getState();
    previousState = state;
    if (
      state.account.pendingProfile &&
      state.account.pendingProfile !== account.pendingProfile
    ) {
      synchronize();
    } else if (state.queue.edits.length > queue.edits.length) {
      engine.drainQueue().catch(scheduleRetry);
    }
  });

  const pollTimer = setInterval(synchronize, POLL_INTERVAL_MS);
  openSocket();
  synchronize();

  return () => {
    isStopped = true;
    unsubscribe();
    clearInterval(pollTimer);
    syncBackoff.reset();
    socketBackoff.reset();
    closeSocket();
  };
}
