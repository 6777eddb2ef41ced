import { useRuntime } from './useRuntime';

/**
 * Returns a function that runs a request which changes the user's plan or containers. It sends the
 * queued edits first, while their containers are accessible, and fetches the new state afterwards.
 */
export function useSyncedRequest() {
  const { sync } = useRuntime();
  return async <Result>(request: () => Promise<Result>): Promise<Result> => {
    await sync.drainQueue();
    const result = await request();
    // The request has succeeded. `SyncNotices` reports a failed sync, and live sync retries it.
    await sync.synchronize().catch(() => {});
    return result;
  };
}
