const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Calls `retry` after exponentially growing, jittered delays. At most one retry is pending. */
export function createBackoff(retry: () => void) {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    scheduleRetry(): void {
      if (timer !== undefined) {
        return;
      }
      const delay = Math.min(
        INITIAL_DELAY_MS * 2 ** failureCount,
        MAX_DELAY_MS,
      );
      failureCount += 1;
      timer = setTimeout(
        () => {
          timer = undefined;
          retry();
        },
        delay * (0.5 + Math.random() / 2),
      );
    },
    reset(): void {
      clearTimeout(timer);
      timer = undefined;
      failureCount = 0;
    },
  };
}
