import { calculateDistanceM } from './geodesy';
import type { TrackPoint } from './types';

const PRIVACY_RADIUS_M = 200;

/** Splits `track` into continuous segments at each break and at each point that `isIncluded` rejects. */
export function splitTrack(
  track: readonly TrackPoint[],
  isIncluded: (point: TrackPoint) => boolean = () => true,
): TrackPoint[][] {
  const segments: TrackPoint[][] = [[]];
  for (const point of track) {
    const shouldInclude = isIncluded(point);
    if (point.breakBefore || !shouldInclude) segments.push([]);
    if (shouldInclude) segments.at(-1)?.push(point);
  }
  return segments.filter((segment) => segment.length > 1);
}

/** Returns the two ends of each signal gap. */
export function findGaps(track: readonly TrackPoint[]): [TrackPoint, TrackPoint][] {
  return track.flatMap((point, index) => {
    const previous = track[index - 1];
    return previous && point.breakBefore === 'gap' ? [[previous, point]] : [];
  });
}

/** Returns the segments that may be shared: no point within 200 m of the start or of the end. */
export function trimPrivateEnds(track: readonly TrackPoint[]): TrackPoint[][] {
  const ends = [...track.slice(0, 1), ...track.slice(-1)];
  return splitTrack(track, (point) => ends.every((end) => calculateDistanceM(end, point) > PRIVACY_RADIUS_M));
}
