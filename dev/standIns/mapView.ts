import type { MapView } from '@/services/MapView';

import type { DevContext } from '../DevContext';

export function createMapViewStandIn(_context: DevContext): MapView {
  return () => null;
}
