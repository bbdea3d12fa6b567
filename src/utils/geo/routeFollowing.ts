import { calculateCumulativeDistancesM, calculateDistanceM, calculateSegmentDistanceM } from './geodesy';
import type { Coordinate } from './types';

const OFF_ROUTE_DISTANCE_M = 40;
const ARRIVAL_RADIUS_M = 20;
/** Within this distance of a point, being nearer to the following segment counts as having passed it. */
const CORNER_RADIUS_M = 60;
/** How much nearer. It exceeds zero because the two legs of an out-and-back route coincide. */
const CORNER_MARGIN_M = 10;
/** Limits a shortcut, so that the last segment of a loop is not mistaken for progress at its start. */
const MAX_SKIPPED_FRACTION = 0.5;

export interface RouteProgress {
  /** The index of the point to walk to. It never decreases, and equals the point count at the end. */
  nextIndex: number;
  distanceToNextM: number;
  remainingM: number;
  isOffRoute: boolean;
}

/** Returns, for each route point, the distance from `position` to the segment that ends at that point. */
function calculateSegmentDistancesM(route: readonly Coordinate[], position: Coordinate): number[] {
  return route.map((point, index) => calculateSegmentDistanceM(position, route[index - 1] ?? point, point));
}

function hasPassedPoint(pointDistanceM: number, incomingM = Infinity, outgoingM = Infinity): boolean {
  const hasCutCorner = pointDistanceM <= CORNER_RADIUS_M && outgoingM + CORNER_MARGIN_M < incomingM;
  return pointDistanceM <= ARRIVAL_RADIUS_M || hasCutCorner;
}

/** Advances along `route` from `previousNextIndex`. The cost depends only on the route's point count. */
export function followRoute(
  route: readonly Coordinate[],
  previousNextIndex: number,
  position: Coordinate,
): RouteProgress {
  const segmentDistancesM = calculateSegmentDistancesM(route, position);
  const cumulativeM = calculateCumulativeDistancesM(route);
  const lengthM = cumulativeM.at(-1) ?? 0;
  const getCumulativeM = (index: number): number => cumulativeM[index] ?? lengthM;

  let nextIndex = previousNextIndex;
  if ((segmentDistancesM[nextIndex] ?? 0) > OFF_ROUTE_DISTANCE_M) {
    const limitM = getCumulativeM(nextIndex) + lengthM * MAX_SKIPPED_FRACTION;
    const rejoinedIndex = route.findIndex(
      (point, index) =>
        index > previousNextIndex &&
        (segmentDistancesM[index] ?? Infinity) <= ARRIVAL_RADIUS_M &&
        getCumulativeM(index) - calculateDistanceM(position, point) <= limitM,
    );
    nextIndex = Math.max(nextIndex, rejoinedIndex);
  }

  const isOffRoute = Math.min(...segmentDistancesM) > OFF_ROUTE_DISTANCE_M;
  for (const point of route.slice(nextIndex)) {
    const distanceToNextM = calculateDistanceM(position, point);
    if (!hasPassedPoint(distanceToNextM, segmentDistancesM[nextIndex], segmentDistancesM[nextIndex + 1])) {
      const remainingM = distanceToNextM + lengthM - getCumulativeM(nextIndex);
      return { nextIndex, distanceToNextM, remainingM, isOffRoute };
    }
    nextIndex += 1;
  }
  return { nextIndex, distanceToNextM: 0, remainingM: 0, isOffRoute: false };
}
