import type { HealthStore } from '../HealthStore';

export function createHealthStore(): HealthStore {
  return { requestAccess: async () => false, readSteps: async () => null };
}
