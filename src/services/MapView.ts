import type { ComponentType } from 'react';

import type { Coordinate } from '@/utils/geo/types';

export interface MapLine {
  id: string;
  /** Keep the array's identity while its content is unchanged, so that the line is not redrawn. */
  path: readonly Coordinate[];
  kind: 'walked' | 'planned' | 'gap';
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  kind: 'start' | 'waypoint' | 'selected' | 'position';
  label: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface MapViewProps {
  /** The map moves to show these coordinates whenever the array's identity changes. */
  focus: readonly Coordinate[];
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  accessibilityLabel: string;
  /** False for a picture of a map inside scrolling content. Defaults to true. */
  isInteractive?: boolean;
  onPress?: (coordinate: Coordinate) => void;
  /** Called when the member moves the map. */
  onPan?: () => void;
}

/** A map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
