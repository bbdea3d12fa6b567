import CheapRuler from 'cheap-ruler';

import type { Coordinate } from './types';

// cheap-ruler flattens the WGS 84 ellipsoid around one latitude, and wraps at the antimeridian.
const createRuler = (origin: Coordinate): CheapRuler => new CheapRuler(origin.lat, 'meters');
const toPosition = ({ lat, lng }: Coordinate): [number, number] => [lng, lat];

/** Wraps `degrees` into [-180, 180]. */
export function normaliseDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

function toCoordinate([lng, lat]: [number, number]): Coordinate {
  return { lat, lng: normaliseDegrees(lng) };
}

export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
  return createRuler(from).distance(toPosition(from), toPosition(to));
}

/** Returns degrees clockwise from true north, in [-180, 180]. */
export function calculateBearing(from: Coordinate, to: Coordinate): number {
  return createRuler(from).bearing(toPosition(from), toPosition(to));
}

export function calculateSegmentDistanceM(point: Coordinate, start: Coordinate, end: Coordinate): number {
  return createRuler(point).pointToSegmentDistance(toPosition(point), toPosition(start), toPosition(end));
}

export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  return toCoordinate(createRuler(origin).offset(toPosition(origin), eastM, northM));
}

/** The inverse of `offsetCoordinate`. */
export function calculateOffset(origin: Coordinate, point: Coordinate): { eastM: number; northM: number } {
  const { kx, ky } = createRuler(origin);
  return { eastM: normaliseDegrees(point.lng - origin.lng) * kx, northM: (point.lat - origin.lat) * ky };
}

/** Returns the point at `fraction` (0..1) of the segment from `from` to `to`. */
export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  const { eastM, northM } = calculateOffset(from, to);
  return offsetCoordinate(from, eastM * fraction, northM * fraction);
}

/** Returns the distance along `path` from its first point to each of its points. */
export function calculateCumulativeDistancesM(path: readonly Coordinate[]): number[] {
  let totalM = 0;
  return path.map((point, index) => {
    totalM += calculateDistanceM(path[index - 1] ?? point, point);
    return totalM;
  });
}

export function calculatePathLengthM(path: readonly Coordinate[]): number {
  return calculateCumulativeDistancesM(path).at(-1) ?? 0;
}
