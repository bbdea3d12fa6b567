import { calculateBearing } from '@/utils/geo/geodesy';
import { followRoute, type RouteProgress } from '@/utils/geo/routeFollowing';
import {
  breakTrack,
  INITIAL_TRACK_SAMPLER_STATE,
  restoreTrackSampler,
  sampleFix,
  type TrackSamplerState,
} from '@/utils/geo/trackSampler';
import { addTrackPoint, INITIAL_TRACK_STATISTICS, type TrackStatistics } from '@/utils/geo/trackStatistics';
import type { Coordinate, LocationFix, TrackPoint } from '@/utils/geo/types';

export const MAX_TRACK_POINT_COUNT = 20_000;
/** The track is stored and drawn in chunks, so that a new point touches only the last one. */
const CHUNK_POINT_COUNT = 50;
/** After a restart, a longer time since the last point is left out of the duration. */
const MAX_INTERRUPTION_MS = 5 * 60_000;
const SIGNAL_TIMEOUT_MS = 20_000;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** The part of a walk in progress that changes only when she starts, pauses or resumes. */
export interface WalkSession {
  id: string;
  date: string;
  route: { id: string; name: string; points: readonly Coordinate[] } | null;
  startedAtMs: number;
  closedIntervals: readonly TimeInterval[];
  /** The start of the open interval, or null while paused. */
  resumedAtMs: number | null;
}

export interface ActiveWalk {
  session: WalkSession;
  fullChunks: readonly (readonly TrackPoint[])[];
  lastChunk: readonly TrackPoint[];
  sampler: TrackSamplerState;
  statistics: TrackStatistics;
  /** The last known position, which remains through a pause or a gap. */
  position: LocationFix | TrackPoint | null;
  /** The bearing between the last two stored points. */
  course: number | null;
  progress: RouteProgress | null;
}

export function createActiveWalk(session: WalkSession): ActiveWalk {
  return {
    session,
    fullChunks: [],
    lastChunk: [],
    sampler: INITIAL_TRACK_SAMPLER_STATE,
    statistics: INITIAL_TRACK_STATISTICS,
    position: null,
    course: null,
    progress: null,
  };
}

export const getTrack = (walk: ActiveWalk): TrackPoint[] => [...walk.fullChunks.flat(), ...walk.lastChunk];

export const isTrackFull = (walk: ActiveWalk): boolean => walk.statistics.pointCount >= MAX_TRACK_POINT_COUNT;

export const isRecording = (walk: ActiveWalk): boolean => walk.session.resumedAtMs !== null;

/** Whether usable fixes have stopped arriving. Before the first one there is no signal to lose. */
export function isSignalLost({ session, position }: ActiveWalk, nowMs: number): boolean {
  if (session.resumedAtMs === null || !position) return false;
  return nowMs - Math.max(position.t, session.resumedAtMs) > SIGNAL_TIMEOUT_MS;
}

function appendPoint(walk: ActiveWalk, point: TrackPoint): ActiveWalk {
  if (isTrackFull(walk)) return walk;

  const { lastPoint } = walk.statistics;
  const isChunkFull = walk.lastChunk.length === CHUNK_POINT_COUNT;
  return {
    ...walk,
    fullChunks: isChunkFull ? [...walk.fullChunks, walk.lastChunk] : walk.fullChunks,
    lastChunk: isChunkFull ? [point] : [...walk.lastChunk, point],
    statistics: addTrackPoint(walk.statistics, point),
    course: lastPoint && !point.breakBefore ? calculateBearing(lastPoint, point) : null,
  };
}

function updatePosition(walk: ActiveWalk, position: LocationFix | TrackPoint, nextIndex: number): ActiveWalk {
  const { route } = walk.session;
  return { ...walk, position, progress: route && followRoute(route.points, nextIndex, position) };
}

/** Returns the recorded intervals, with the open one ending at `nowMs`. */
export function getIntervals({ closedIntervals, resumedAtMs }: WalkSession, nowMs: number): TimeInterval[] {
  const openIntervals =
    resumedAtMs === null ? [] : [{ startMs: resumedAtMs, endMs: Math.max(nowMs, resumedAtMs) }];
  return [...closedIntervals, ...openIntervals];
}

export function calculateDurationSec(session: WalkSession, nowMs: number): number {
  const durationMs = getIntervals(session, nowMs).reduce(
    (sum, { startMs, endMs }) => sum + endMs - startMs,
    0,
  );
  return Math.floor(durationMs / 1000);
}

export function pauseWalk(walk: ActiveWalk, nowMs: number): ActiveWalk {
  const session = { ...walk.session, closedIntervals: getIntervals(walk.session, nowMs), resumedAtMs: null };
  return { ...walk, session };
}

export function resumeWalk(walk: ActiveWalk, nowMs: number): ActiveWalk {
  if (isRecording(walk)) return walk;
  const session = { ...walk.session, resumedAtMs: nowMs };
  return { ...walk, session, sampler: breakTrack(walk.sampler, 'pause') };
}

/** Applies one fix. The cost does not depend on the length of the track. */
export function applyFix(walk: ActiveWalk, fix: LocationFix): ActiveWalk {
  const { resumedAtMs } = walk.session;
  // A provider can replay a cached fix from before the start, or from during a pause.
  if (resumedAtMs === null || fix.t < resumedAtMs) return walk;

  const { state: sampler, points } = sampleFix(walk.sampler, fix);
  if (!sampler.position) return walk;

  const extended = points.reduce(appendPoint, { ...walk, sampler });
  const moved = updatePosition(extended, sampler.position, walk.progress?.nextIndex ?? 0);
  return isTrackFull(moved) ? pauseWalk(moved, fix.t) : moved;
}

/** Rebuilds a walk from storage after the process was terminated. */
export function restoreActiveWalk(
  session: WalkSession,
  track: readonly TrackPoint[],
  nextIndex: number,
  continuedAtMs: number,
): ActiveWalk {
  let walk = track.reduce(appendPoint, createActiveWalk(session));
  const { lastPoint } = walk.statistics;
  if (lastPoint) {
    walk = updatePosition({ ...walk, sampler: restoreTrackSampler(lastPoint) }, lastPoint, nextIndex);
  }
  if (session.resumedAtMs === null) return walk;

  const lastPointMs = lastPoint?.t ?? 0;
  if (lastPointMs < session.resumedAtMs) walk = { ...walk, sampler: breakTrack(walk.sampler, 'pause') };
  if (continuedAtMs - Math.max(lastPointMs, session.resumedAtMs) <= MAX_INTERRUPTION_MS) return walk;
  return { ...walk, session: { ...pauseWalk(walk, lastPointMs).session, resumedAtMs: continuedAtMs } };
}
