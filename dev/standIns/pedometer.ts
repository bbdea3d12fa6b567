import type { Pedometer } from '@/services/Pedometer';

import type { DevContext } from '../DevContext';

export function createPedometerStandIn(_context: DevContext): Pedometer {
  return {};
}
