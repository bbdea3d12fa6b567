import { calculateDistanceM } from './geodesy';
import type { LocationFix } from './types';

/** Satellite fixes in a street report 5-20 m; Wi-Fi and cell positions report more. */
const MAX_ACCURACY_M = 35;
/** 25 km/h: faster than a run, slower than traffic. */
const MAX_SPEED_M_PER_SEC = 7;
const MIN_GAP_DURATION_MS = 60_000;
const MIN_GAP_DISTANCE_M = 50;
/** This many consecutive outliers that agree with each other replace the last accepted position. */
const RELOCATION_FIX_COUNT = 5;

export interface FixFilterState {
  lastFix: LocationFix | null;
  outliers: readonly LocationFix[];
}

export interface FixFilterResult {
  state: FixFilterState;
  acceptedFixes: readonly LocationFix[];
  /** Whether the path to the first accepted fix is unknown. */
  isAfterGap: boolean;
}

export const INITIAL_FIX_FILTER_STATE: FixFilterState = { lastFix: null, outliers: [] };

function isUsable({ lat, lng, t, accuracyM }: LocationFix): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && Number.isFinite(t);
  // A receiver that has no position reports (0, 0).
  const isUnset = lat === 0 && lng === 0;
  return isInRange && !isUnset && (accuracyM ?? 0) <= MAX_ACCURACY_M;
}

function isReachable(from: LocationFix, to: LocationFix): boolean {
  return calculateDistanceM(from, to) <= (MAX_SPEED_M_PER_SEC * (to.t - from.t)) / 1000;
}

/** A long interval alone is a stop, and a long step alone is sparse sampling. */
function isSignalGap(from: LocationFix, to: LocationFix): boolean {
  return to.t - from.t >= MIN_GAP_DURATION_MS && calculateDistanceM(from, to) >= MIN_GAP_DISTANCE_M;
}

/** Drops `fix` when it is inaccurate, out of order or unreachable on foot, and detects signal gaps. */
export function filterFix(state: FixFilterState, fix: LocationFix): FixFilterResult {
  const { lastFix } = state;
  if (!isUsable(fix) || (lastFix && fix.t <= lastFix.t)) {
    return { state, acceptedFixes: [], isAfterGap: false };
  }

  const acceptedState = { lastFix: fix, outliers: [] };
  if (!lastFix || isReachable(lastFix, fix)) {
    const isAfterGap = lastFix !== null && isSignalGap(lastFix, fix);
    return { state: acceptedState, acceptedFixes: [fix], isAfterGap };
  }

  const lastOutlier = state.outliers.at(-1);
  const agreesWithOutliers = lastOutlier && fix.t > lastOutlier.t && isReachable(lastOutlier, fix);
  const outliers = agreesWithOutliers ? [...state.outliers, fix] : [fix];
  return outliers.length < RELOCATION_FIX_COUNT
    ? { state: { lastFix, outliers }, acceptedFixes: [], isAfterGap: false }
    : { state: acceptedState, acceptedFixes: outliers, isAfterGap: true };
}
