import { api } from '../services/api/generated';
import type { AppServices, Credentials } from '../services/types';
import { createSerialTask } from '../utils/createSerialTask';
import { createStore } from './createStore';
import { deviceChanged, selectIsOnline } from './device';
import { openPersistor, type Persistor } from './persistence/persistor';
import { refreshPushPermission } from './reminders';
import { startReminderScheduler } from './reminderScheduler';
import { UNTRACKED } from './requestOptions';
import { sessionEnded, sessionStarted } from './session';
import { createSyncEngine, type SyncEngine } from './sync/engine';
import type { AppStore } from './types';

/** The store and the long-lived processes around it. It works with or without a mounted app. */
export interface Runtime {
  services: AppServices;
  store: AppStore;
  sync: SyncEngine;
  /** Resolves once the keychain's session, if any, is open. */
  restoration: Promise<void>;
  /** Repeats a failed restoration: iOS can launch the app while the keychain is locked. */
  retryRestoration(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Unsent edits stay on the phone until the same user signs in again. */
  signOut(): Promise<void>;
  /** Removes everything that the phone holds of a deleted account. */
  eraseSession(): Promise<void>;
  /** Applies pending reminder changes and saves the store. */
  flush(): Promise<void>;
}

export function createRuntime(services: AppServices): Runtime {
  const { credentials: credentialStore, crashReporter, system } = services;
  const store = createStore(services, () =>
    closeSession('expired', true).catch(crashReporter.reportError),
  );
  const reminders = startReminderScheduler(store, services);
  let persistor: Persistor | null = null;
  let needsRestoration = true;
  let isOpeningSession = false;

  const deleteTemporaryFiles = () =>
    system.deleteAllTemporaryFiles().catch(crashReporter.reportError);

  /** Two sign-in responses can overlap. A second persistor would outlive the sign-out. */
  async function runUnlessSignedIn(open: () => Promise<void>): Promise<void> {
    if (!persistor && !isOpeningSession) {
      isOpeningSession = true;
      await open().finally(() => (isOpeningSession = false));
    }
  }

  async function openSession(credentials: Credentials): Promise<void> {
    await store.dispatch(refreshPushPermission());
    persistor = await openPersistor(store, services, credentials.uid);
    crashReporter.setUserId(credentials.uid);
    needsRestoration = false;
    store.dispatch(deviceChanged({ hasSyncFailed: false }));
    store.dispatch(sessionStarted(credentials));
  }

  async function closeSession(
    status: 'signedOut' | 'expired',
    shouldKeepQueue: boolean,
  ): Promise<void> {
    if (!persistor) {
      return;
    }
    const closedPersistor = persistor;
    persistor = null;
    // Before the reset, so that the scheduler knows every notification that it has to cancel.
    await reminders.flush();
    store.dispatch(sessionEnded(status));
    store.dispatch(api.util.resetApiState());
    crashReporter.setUserId(null);
    await Promise.all([
      credentialStore.clear(),
      closedPersistor.close(shouldKeepQueue),
      reminders.flush(),
      deleteTemporaryFiles(),
    ]);
  }

  const restoreSession = createSerialTask(async () => {
    if (!needsRestoration) {
      return;
    }
    try {
      const credentials = await credentialStore.load();
      if (credentials) {
        return await runUnlessSignedIn(() => openSession(credentials));
      }
      needsRestoration = false;
    } catch (error) {
      crashReporter.reportError(error);
    }
    if (store.getState().session.status === 'restoring') {
      store.dispatch(sessionEnded('signedOut'));
    }
  });

  // No stored state refers to the files of an earlier process.
  deleteTemporaryFiles();

  return {
    services,
    store,
    sync: createSyncEngine(store),
    restoration: restoreSession(),
    retryRestoration: restoreSession,
    signIn: credentials =>
      runUnlessSignedIn(async () => {
        await credentialStore.save(credentials);
        await openSession(credentials);
      }),
    async signOut() {
      if (selectIsOnline(store.getState())) {
        await store.dispatch(
          api.endpoints.logOut.initiate(undefined, UNTRACKED),
        );
      }
      await closeSession('signedOut', true);
    },
    eraseSession: () => closeSession('signedOut', false),
    async flush() {
      await reminders.flush();
      await persistor?.flush();
    },
  };
}

const runtimes = new WeakMap<AppServices, Runtime>();

/** The app and its background task share one runtime, so only one store writes to storage. */
export function getRuntime(services: AppServices): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
