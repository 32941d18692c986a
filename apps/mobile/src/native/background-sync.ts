import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
const MIN_INTERVAL_MINUTES = 15;

export function registerBackgroundSync(runSync: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await runSync();
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
