import type { BackgroundScheduler } from '../BackgroundScheduler';

export function createBackgroundScheduler(): BackgroundScheduler {
  return {};
}
