import simplify from 'simplify-js';

import { calculateOffset } from './geodesy';
import type { Coordinate } from './types';

/** Returns the points of `path` that keep its shape within `toleranceM` (Douglas-Peucker). */
export function simplifyPath<Point extends Coordinate>(path: readonly Point[], toleranceM: number): Point[] {
  const origin = path[0];
  if (!origin) return [];

  const planarPoints = path.map((point) => {
    const { eastM, northM } = calculateOffset(origin, point);
    return { x: eastM, y: northM, point };
  });
  const retained = new Set(simplify(planarPoints, toleranceM));
  return planarPoints.filter((planarPoint) => retained.has(planarPoint)).map(({ point }) => point);
}

/** Simplifies `path`, doubling the tolerance until at most `maxPointCount` (2 or more) points remain. */
export function reducePath<Point extends Coordinate>(
  path: readonly Point[],
  toleranceM: number,
  maxPointCount: number,
): Point[] {
  const simplified = simplifyPath(path, toleranceM);
  return simplified.length <= maxPointCount ? simplified : reducePath(path, toleranceM * 2, maxPointCount);
}
