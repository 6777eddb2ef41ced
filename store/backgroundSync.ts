import type { AppServices } from '../services/types';
import { getRuntime } from './runtime';

/** Syncs once and updates the reminders. The system calls it while the app is closed. */
export async function runBackgroundSync(services: AppServices): Promise<void> {
  const runtime = getRuntime(services);
  await runtime.restoration;
  if (runtime.store.getState().session.status === 'signedIn') {
    // Schedules reminders from the cache first: the system may end the task while a request hangs.
    await runtime.flush();
    await Promise.allSettled([runtime.sync.synchronize()]);
    await runtime.flush();
  }
}
