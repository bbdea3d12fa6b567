import type { BackgroundScheduler } from '@/services/BackgroundScheduler';

import type { DevContext } from '../DevContext';

export function createBackgroundSchedulerStandIn(_context: DevContext): BackgroundScheduler {
  return {};
}
