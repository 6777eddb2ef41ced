import type { AppServices } from '../services/types';
import { getRuntime } from './runtime';

/** Syncs once and updates the reminders. The system calls it while the app is closed. */
export async function runBackgroundSync(services: AppServices): Promise<void> {
  const runtime = getRuntime(services);
  await runtime.restoration;
  if (runtime.store.getState().session.status === 'signedIn') {
    // Reminders are topped up from the cache even when the server is unreachable.
    await Promise.allSettled([runtime.sync.synchronize()]);
    await runtime.flush();
  }
}
