import { calculateDistanceM } from './geodesy';
import type { TrackPoint } from './types';

const SLOPE_WINDOW_M = 50;
/** A climb starts or ends only after the elevation reverses by this much: the vertical error of GPS. */
const CLIMB_HYSTERESIS_M = 5;

export interface ElevationSample {
  distanceM: number;
  elevationM: number;
}

interface ClimbState {
  isClimbing: boolean;
  /** The highest elevation of the current climb, or else the lowest since the last climb. */
  extremeM: number;
}

export interface TrackStatistics {
  distanceM: number;
  elevationGainM: number;
  gapCount: number;
  pointCount: number;
  lastPoint: TrackPoint | null;
  climb: ClimbState | null;
  /** The fewest trailing samples that span `SLOPE_WINDOW_M`. */
  slopeSamples: readonly ElevationSample[];
}

export const INITIAL_TRACK_STATISTICS: TrackStatistics = {
  distanceM: 0,
  elevationGainM: 0,
  gapCount: 0,
  pointCount: 0,
  lastPoint: null,
  climb: null,
  slopeSamples: [],
};

function advanceClimb(climb: ClimbState | null, elevationM: number): { climb: ClimbState; gainM: number } {
  if (!climb) return { climb: { isClimbing: false, extremeM: elevationM }, gainM: 0 };

  const riseM = elevationM - climb.extremeM;
  if (riseM >= (climb.isClimbing ? 0 : CLIMB_HYSTERESIS_M)) {
    return { climb: { isClimbing: true, extremeM: elevationM }, gainM: riseM };
  }
  if (-riseM >= (climb.isClimbing ? CLIMB_HYSTERESIS_M : 0)) {
    return { climb: { isClimbing: false, extremeM: elevationM }, gainM: 0 };
  }
  return { climb, gainM: 0 };
}

function appendSlopeSample(samples: readonly ElevationSample[], sample: ElevationSample): ElevationSample[] {
  const olderCount = samples.filter(({ distanceM }) => sample.distanceM - distanceM >= SLOPE_WINDOW_M).length;
  return [...samples.slice(Math.max(olderCount - 1, 0)), sample];
}

/** Adds one stored point to `previous`, in constant time. */
export function addTrackPoint(previous: TrackStatistics, point: TrackPoint): TrackStatistics {
  const segment = point.breakBefore
    ? { ...previous, lastPoint: null, climb: null, slopeSamples: [] }
    : previous;
  const distanceM = segment.distanceM + calculateDistanceM(segment.lastPoint ?? point, point);
  const statistics = {
    ...segment,
    distanceM,
    gapCount: segment.gapCount + (point.breakBefore === 'gap' ? 1 : 0),
    pointCount: segment.pointCount + 1,
    lastPoint: point,
  };
  if (typeof point.ele !== 'number') return statistics;

  const { climb, gainM } = advanceClimb(segment.climb, point.ele);
  return {
    ...statistics,
    climb,
    elevationGainM: segment.elevationGainM + gainM,
    slopeSamples: appendSlopeSample(segment.slopeSamples, { distanceM, elevationM: point.ele }),
  };
}

export function calculateTrackStatistics(track: readonly TrackPoint[]): TrackStatistics {
  return track.reduce(addTrackPoint, INITIAL_TRACK_STATISTICS);
}

/** Returns the slope over the last 50 m, or null when the elevation is not known over that distance. */
export function calculateSlopePercent({ slopeSamples, distanceM }: TrackStatistics): number | null {
  const first = slopeSamples[0];
  const last = slopeSamples.at(-1);
  if (!first || !last || distanceM - last.distanceM > SLOPE_WINDOW_M) return null;

  const runM = last.distanceM - first.distanceM;
  return runM < SLOPE_WINDOW_M ? null : ((last.elevationM - first.elevationM) / runM) * 100;
}

/** Returns the elevation against the distance walked, omitting points that have no elevation. */
export function buildElevationProfile(track: readonly TrackPoint[]): ElevationSample[] {
  let statistics = INITIAL_TRACK_STATISTICS;
  return track.flatMap((point) => {
    statistics = addTrackPoint(statistics, point);
    return typeof point.ele === 'number' ? [{ distanceM: statistics.distanceM, elevationM: point.ele }] : [];
  });
}
