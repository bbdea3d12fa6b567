import type { LocationTracker } from '../LocationTracker';

export function createLocationTracker(): LocationTracker {
  return {};
}
