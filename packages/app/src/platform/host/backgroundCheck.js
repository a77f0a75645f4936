// The system runs this check when it sees fit, at most every 15 minutes.
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'tickwell.backgroundCheck';
const MINIMUM_INTERVAL_MINUTES = 15;

let wasEnabled = null;

/** Call it while the bundle loads: the system can start the task without mounting the app. */
export const defineBackgroundCheck = runCheck =>
  TaskManager.defineTask(TASK_NAME, async () => {
    await runCheck();
    return BackgroundTask.BackgroundTaskResult.Success;
  });

export const setBackgroundCheckEnabled = async isEnabled => {
  if (isEnabled === wasEnabled) return;
  wasEnabled = isEnabled;
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await (isEnabled
    ? BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES
      })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME));
};
