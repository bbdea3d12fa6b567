import { filterFix, type FixFilterState, INITIAL_FIX_FILTER_STATE } from './fixFilter';
import { calculateDistanceM, interpolateCoordinate } from './geodesy';
import { createStopFilter, filterPosition, type StopFilterState } from './stopFilter';
import type { LocationFix, TrackBreak, TrackPoint } from './types';

const POINT_SPACING_M = 5;
const POSITION_TIME_CONSTANT_MS = 3000;
/** Half of the 50 m over which slope is measured. */
const ELEVATION_DISTANCE_CONSTANT_M = 25;

export interface TrackSamplerState {
  filter: FixFilterState;
  /** The low-pass filtered position, which every accepted fix updates. */
  position: LocationFix | null;
  stopFilter: StopFilterState | null;
  /** The point from which the next step is measured. */
  anchor: TrackPoint | null;
  /** A segment's first point is withheld until she moves, so that a wrong first fix is never stored. */
  isAnchorStored: boolean;
  /** The break between the stored track and a withheld `anchor`. */
  pendingBreak: TrackBreak | null;
  /** The last smoothed elevation, retained across fixes that have none. */
  elevationM: number | null;
}

export interface TrackSamplerResult {
  state: TrackSamplerState;
  points: TrackPoint[];
}

export const INITIAL_TRACK_SAMPLER_STATE: TrackSamplerState = {
  filter: INITIAL_FIX_FILTER_STATE,
  position: null,
  stopFilter: null,
  anchor: null,
  isAnchorStored: false,
  pendingBreak: null,
  elevationM: null,
};

/** Returns a state that continues a stored track whose last point is `lastPoint`. */
export function restoreTrackSampler(lastPoint: TrackPoint): TrackSamplerState {
  const position = { lat: lastPoint.lat, lng: lastPoint.lng, ele: lastPoint.ele ?? null, t: lastPoint.t };
  return {
    filter: { lastFix: position, outliers: [] },
    position,
    stopFilter: createStopFilter(position),
    anchor: lastPoint,
    isAnchorStored: true,
    pendingBreak: null,
    elevationM: position.ele,
  };
}

/** Ends the current segment, so that the next fix starts another one. */
export function breakTrack(state: TrackSamplerState, reason: TrackBreak): TrackSamplerState {
  return { ...INITIAL_TRACK_SAMPLER_STATE, pendingBreak: state.isAnchorStored ? reason : state.pendingBreak };
}

/** The weight of a new sample in an exponential moving average with irregular intervals. */
function calculateSampleWeight(interval: number, decayConstant: number): number {
  return 1 - Math.exp(-interval / decayConstant);
}

function blendElevation(previous: number | null, sample: number | null, weight: number): number | null {
  return previous === null || sample === null ? sample : previous + (sample - previous) * weight;
}

function smoothPosition(previous: LocationFix, fix: LocationFix): LocationFix {
  const weight = calculateSampleWeight(fix.t - previous.t, POSITION_TIME_CONSTANT_MS);
  const ele = blendElevation(previous.ele, fix.ele, weight);
  return { ...fix, ...interpolateCoordinate(previous, fix, weight), ele };
}

/** Rounds to about 10 cm, which halves the size of a stored track. */
function createTrackPoint({ lat, lng, t }: LocationFix, ele: number | null): TrackPoint {
  return {
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    ele: ele === null ? null : Number(ele.toFixed(1)),
    t: Math.round(t),
  };
}

/** Threads `initialState` through `sample` for each of `fixes`, and collects the points. */
function sampleEach(
  initialState: TrackSamplerState,
  fixes: readonly LocationFix[],
  sample: (state: TrackSamplerState, fix: LocationFix) => TrackSamplerResult,
): TrackSamplerResult {
  let state = initialState;
  const points = fixes.flatMap((fix) => {
    const result = sample(state, fix);
    state = result.state;
    return result.points;
  });
  return { state, points };
}

function samplePosition(state: TrackSamplerState, position: LocationFix): TrackSamplerResult {
  const { anchor, pendingBreak } = state;
  const stepM = anchor ? calculateDistanceM(anchor, position) : 0;
  if (!anchor || stepM < POINT_SPACING_M) return { state, points: [] };

  const weight = calculateSampleWeight(stepM, ELEVATION_DISTANCE_CONSTANT_M);
  const elevationM = blendElevation(state.elevationM, position.ele, weight);
  const point = createTrackPoint(position, elevationM);
  const segmentStart = pendingBreak ? { ...anchor, breakBefore: pendingBreak } : anchor;
  return {
    state: {
      ...state,
      anchor: point,
      isAnchorStored: true,
      pendingBreak: null,
      elevationM: elevationM ?? state.elevationM,
    },
    points: state.isAnchorStored ? [point] : [segmentStart, point],
  };
}

function sampleAcceptedFix(state: TrackSamplerState, fix: LocationFix): TrackSamplerResult {
  if (!state.position || !state.stopFilter) {
    const anchor = createTrackPoint(fix, fix.ele);
    const stopFilter = createStopFilter(fix);
    return { state: { ...state, position: fix, stopFilter, anchor, elevationM: fix.ele }, points: [] };
  }

  const position = smoothPosition(state.position, fix);
  const { state: stopFilter, acceptedPositions } = filterPosition(state.stopFilter, position);
  return sampleEach({ ...state, position, stopFilter }, acceptedPositions, samplePosition);
}

/** Returns the track points that `fix` adds, in constant time. */
export function sampleFix(previous: TrackSamplerState, fix: LocationFix): TrackSamplerResult {
  const { state: filter, acceptedFixes, isAfterGap } = filterFix(previous.filter, fix);
  const state = { ...(isAfterGap ? breakTrack(previous, 'gap') : previous), filter };
  return sampleEach(state, acceptedFixes, sampleAcceptedFix);
}

/** Runs a whole recording through `sampleFix`. */
export function buildTrack(
  fixes: readonly LocationFix[],
  initialState: TrackSamplerState = INITIAL_TRACK_SAMPLER_STATE,
): TrackPoint[] {
  return sampleEach(initialState, fixes, sampleFix).points;
}
