import type { HealthStore } from '@/services/HealthStore';

import type { DevContext } from '../DevContext';

export function createHealthStoreStandIn(_context: DevContext): HealthStore {
  return { requestAccess: async () => false, readSteps: async () => null };
}
