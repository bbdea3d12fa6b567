import { calculateDistanceM, calculatePathLengthM } from './geodesy';
import type { LocationFix } from './types';

const WINDOW_DURATION_MS = 20_000;
/** About 1 km/h. */
const MIN_WALKING_SPEED_M_PER_SEC = 0.3;
/** Displacement ÷ path length: 1 on a straight line, 0.71 around a right angle, and near 0 for jitter. */
const MIN_STRAIGHTNESS = 0.7;
/** A stationary phone's fixes stay within about 15 m of the truth, so two of them differ by up to twice that. */
const MIN_DRIFT_RADIUS_M = 30;
/** The same bound for a weak signal: two fixes, each off by twice the reported accuracy. */
const DRIFT_RADIUS_PER_ACCURACY = 4;

export interface StopFilterState {
  /** The fewest trailing positions that span `WINDOW_DURATION_MS`. */
  window: readonly LocationFix[];
  /** Where she stopped, or null while she is walking. */
  stopPosition: LocationFix | null;
}

export interface StopFilterResult {
  state: StopFilterState;
  acceptedPositions: readonly LocationFix[];
}

/** A segment starts as a stop, so that waiting before she sets off adds no distance. */
export function createStopFilter(position: LocationFix): StopFilterState {
  return { window: [position], stopPosition: position };
}

function appendToWindow(window: readonly LocationFix[], position: LocationFix): LocationFix[] {
  const olderCount = window.filter(({ t }) => position.t - t >= WINDOW_DURATION_MS).length;
  return [...window.slice(Math.max(olderCount - 1, 0)), position];
}

function isWalking(window: readonly LocationFix[]): boolean {
  const first = window[0];
  const last = window.at(-1);
  if (!first || !last) return false;

  const displacementM = calculateDistanceM(first, last);
  return (
    displacementM >= (MIN_WALKING_SPEED_M_PER_SEC * (last.t - first.t)) / 1000 &&
    displacementM >= MIN_STRAIGHTNESS * calculatePathLengthM(window)
  );
}

function calculateDriftRadiusM({ accuracyM }: LocationFix): number {
  return Math.max(MIN_DRIFT_RADIUS_M, DRIFT_RADIUS_PER_ACCURACY * (accuracyM ?? 0));
}

/**
 * Withholds every position from the start of a stop until one is outside its drift radius. The withheld part
 * of the window is then accepted if it shows walking; otherwise only that position is, as a straight step.
 */
export function filterPosition(previous: StopFilterState, position: LocationFix): StopFilterResult {
  const { stopPosition } = previous;
  const window = appendToWindow(previous.window, position);
  if (stopPosition && calculateDistanceM(stopPosition, position) < calculateDriftRadiusM(position)) {
    return { state: { window, stopPosition }, acceptedPositions: [] };
  }
  if (!isWalking(window)) return { state: { window, stopPosition: position }, acceptedPositions: [position] };

  const acceptedPositions = stopPosition ? window.filter(({ t }) => t > stopPosition.t) : [position];
  return { state: { window, stopPosition: null }, acceptedPositions };
}
