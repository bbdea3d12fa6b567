import type { LocationTracker } from '@/services/LocationTracker';

import type { DevContext } from '../DevContext';

export function createLocationTrackerStandIn(_context: DevContext): LocationTracker {
  return {};
}
