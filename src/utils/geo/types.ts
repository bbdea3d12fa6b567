export interface Coordinate {
  lat: number;
  lng: number;
}

/** One reading from the phone. `t` is in epoch milliseconds; `ele` and `accuracyM` are in metres. */
export interface LocationFix extends Coordinate {
  ele: number | null;
  t: number;
  accuracyM?: number | null;
}

/** Why the track is discontinuous: the signal was lost, or the member paused the walk. */
export type TrackBreak = 'gap' | 'pause';

/** A stored point. No distance or elevation gain is counted into a point that has `breakBefore`. */
export interface TrackPoint extends Coordinate {
  ele?: number | null;
  t: number;
  breakBefore?: TrackBreak | null;
}
