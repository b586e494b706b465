import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from '../adapters';

const TASK_NAME = 'background-check';
/** Registering a registered task does nothing, so a new value needs an unregistration first. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at the entry file's module scope: the system unregisters a task that it finds undefined. */
export function defineBackgroundTask(runCheck: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runCheck();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task failed: taskName=${TASK_NAME}`, error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundScheduler: BackgroundScheduler = {
  async registerTask() {
    const status = await BackgroundTask.getStatusAsync();
    if (status === BackgroundTask.BackgroundTaskStatus.Restricted) return false;
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
    return true;
  },
};
