import { calculateCumulativeDistancesM, interpolateCoordinate, offsetCoordinate } from '@/utils/geo/geodesy';
import type { Coordinate, LocationFix } from '@/utils/geo/types';

export const TRACK_ORIGIN: Coordinate = { lat: 51.45, lng: -0.97 };
export const TRACK_START_MS = Date.UTC(2027, 0, 11, 9);

type OffsetM = readonly [eastM: number, northM: number];

export interface FixOptions {
  startMs?: number;
  intervalSec?: number;
  speedMPerSec?: number;
  getElevationM?: (distanceM: number) => number | null;
}

/** Returns the coordinate at an offset from `TRACK_ORIGIN`. */
export function createCoordinate(eastM: number, northM: number): Coordinate {
  return offsetCoordinate(TRACK_ORIGIN, eastM, northM);
}

export function createPath(...offsetsM: OffsetM[]): Coordinate[] {
  return offsetsM.map(([eastM, northM]) => createCoordinate(eastM, northM));
}

/** Returns noise-free fixes of a walk along `path` at constant speed, with both ends included. */
export function createFixes(path: readonly Coordinate[], options: FixOptions = {}): LocationFix[] {
  const { startMs = TRACK_START_MS, intervalSec = 1, speedMPerSec = 1.4, getElevationM = () => 50 } = options;
  const cumulativeM = calculateCumulativeDistancesM(path);
  const lengthM = cumulativeM.at(-1)!;
  const stepM = speedMPerSec * intervalSec;

  return Array.from({ length: Math.ceil(lengthM / stepM) + 1 }, (_, index) => {
    const distanceM = Math.min(index * stepM, lengthM);
    const endIndex = cumulativeM.findIndex((endM, pointIndex) => pointIndex > 0 && endM >= distanceM);
    const startM = cumulativeM[endIndex - 1]!;
    const fraction = (distanceM - startM) / (cumulativeM[endIndex]! - startM);
    return {
      ...interpolateCoordinate(path[endIndex - 1]!, path[endIndex]!, fraction),
      ele: getElevationM(distanceM),
      t: startMs + index * intervalSec * 1000,
      accuracyM: 5,
    };
  });
}

/** Returns the fixes of a walk due north from `TRACK_ORIGIN`. */
export function createStraightFixes(lengthM: number, options: FixOptions = {}): LocationFix[] {
  return createFixes(createPath([0, 0], [0, lengthM]), options);
}

/** Inserts `durationSec` of standing still after `fixes[index]`, with one fix a second, and delays the rest. */
export function insertStop(fixes: readonly LocationFix[], index: number, durationSec: number): LocationFix[] {
  const stopFix = fixes[index]!;
  return [
    ...fixes.slice(0, index),
    ...Array.from({ length: durationSec }, (_, second) => ({ ...stopFix, t: stopFix.t + second * 1000 })),
    ...fixes.slice(index).map((fix) => ({ ...fix, t: fix.t + durationSec * 1000 })),
  ];
}
