import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'sync';
// The least that the systems allow. The default is half a day or more.
const INTERVAL_MINUTES = 15;

/** Must be called from the entry file, since the system starts the task with no screen. */
export function defineBackgroundWork(work) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    work().then(
      () => Success,
      () => Failed,
    ),
  );
}

export const scheduleBackgroundWork = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });

export const cancelBackgroundWork = () => BackgroundTask.unregisterTaskAsync(TASK);
