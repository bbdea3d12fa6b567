import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from '../BackgroundScheduler';

const TASK_NAME = 'sync';
const MIN_INTERVAL_MINUTES = 60;

export function createBackgroundScheduler(): BackgroundScheduler {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  return {
    defineTask: (run) => TaskManager.defineTask(TASK_NAME, async () => ((await run()) ? Success : Failed)),
    enable: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
    disable: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
}
