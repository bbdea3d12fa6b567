import type { MapView } from '../MapView';

export function createMapView(): MapView {
  return () => null;
}
