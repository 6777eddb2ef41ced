/**
 * Wraps `task` so that runs never overlap. All calls made during a run share one further run, and
 * each call resolves after a run that started later than the call.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isRunWaiting = false;

  const startRun = () => {
    isRunWaiting = false;
    return task();
  };

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
