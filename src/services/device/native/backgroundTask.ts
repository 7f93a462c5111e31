import BackgroundFetch from 'react-native-background-fetch';

// The OS delays and skips runs, so a daily check needs a shorter interval.
const MIN_INTERVAL_MINUTES = 6 * 60;

/** Call once from the entry point, which Android also loads without any UI. */
export function registerBackgroundTask(runTask: () => Promise<void>): void {
  async function handleFetch(taskId: string): Promise<void> {
    try {
      await runTask();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  function handleTimeout(taskId: string): void {
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? handleTimeout(taskId) : handleFetch(taskId),
  );

  BackgroundFetch.configure(
    {
      minimumFetchInterval: MIN_INTERVAL_MINUTES,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    handleFetch,
    handleTimeout,
  ).catch(() => {
    // iOS rejects when Background App Refresh is off. The app also runs the
    // check each time it opens.
  });
}
