import BackgroundFetch from 'react-native-background-fetch';

/** iOS and the Android headless task both allow about 30 s. */
const TASK_DURATION_MS = 25000;

const OPTIONS = {
  minimumFetchInterval: 120,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

/** Calls `services.runBackgroundRefresh` every two hours, or later if the OS decides so. */
export function registerBackgroundRefresh(services) {
  const finishTask = taskId => BackgroundFetch.finish(taskId);

  async function runTask(taskId) {
    try {
      const deadlineAt = Date.now() + TASK_DURATION_MS;
      await services.runBackgroundRefresh({ deadlineAt });
    } catch (error) {
      services.reportError(error);
    } finally {
      finishTask(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  // iOS rejects when the listener has turned Background App Refresh off.
  BackgroundFetch.configure(OPTIONS, runTask, finishTask).catch(() => {});
}
