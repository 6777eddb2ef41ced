import BackgroundFetch from 'react-native-background-fetch';

const MINIMUM_INTERVAL_MINUTES = 60;

/** Asks the system to run `task` periodically, also after a reboot and while the app is closed. */
export async function scheduleBackgroundTask(
  task: () => Promise<void>,
): Promise<void> {
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  // Android calls this when the app has no activity; iOS launches the app in the background.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  // No network is required, because the task also schedules reminders from the cache.
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
  ).catch(() => {
    // Rejects when the user has turned off Background App Refresh. Foreground sync remains.
  });
}
