import '@/locales';

import type { Services } from '@/services/Services';

import { registerSyncTask } from './syncTask';
import { registerWalkTask } from './walkTask';

/** Call at module scope: the system can start the app for a task alone, with no screen. */
export function registerBackgroundTasks(services: Services): void {
  registerSyncTask(services);
  registerWalkTask(services);
}
