import type { SpokenCue, VideoSegment } from '@/api/generated';

import type { TimeSpan } from './watchedTime';

const RESTART_THRESHOLD_SEC = 3;
const FILMED_SKIP_SEC = 15;

export interface WorkoutPosition {
  /** Undefined in a filmed video without timed cues. */
  segment: VideoSegment | undefined;
  nextExercise: VideoSegment | undefined;
  /** The 1-based number of the current exercise, or of the next one during a rest. */
  exerciseNumber: number;
  /** Until the end of `segment`, or of the video when there is none. */
  remainingSec: number;
  backSec: number;
  forwardSec: number;
}

export function listExercises(segments: VideoSegment[]): VideoSegment[] {
  return segments.filter(({ kind }) => kind === 'work');
}

export function locatePosition(
  segments: VideoSegment[],
  durationSec: number,
  positionSec: number,
): WorkoutPosition {
  const exercises = listExercises(segments);
  const segment = segments.filter(({ startSec }) => startSec <= positionSec).at(-1);
  const startedCount = exercises.filter(({ startSec }) => startSec <= positionSec).length;
  const endSec = segment ? segment.startSec + segment.durationSec : durationSec;
  const nextExercise = exercises[startedCount];
  const previousExercise = exercises
    .filter(({ startSec }) => startSec < positionSec - RESTART_THRESHOLD_SEC)
    .at(-1);
  return {
    segment,
    nextExercise,
    exerciseNumber: Math.min(exercises.length, segment?.kind === 'rest' ? startedCount + 1 : startedCount),
    remainingSec: Math.max(0, Math.ceil(endSec - positionSec)),
    backSec: segment ? (previousExercise?.startSec ?? 0) : Math.max(0, positionSec - FILMED_SKIP_SEC),
    forwardSec: segment
      ? (nextExercise?.startSec ?? durationSec)
      : Math.min(durationSec, positionSec + FILMED_SKIP_SEC),
  };
}

/** Returns the last cue that falls due within the played span. */
export function findCue(segments: VideoSegment[], [startSec, endSec]: TimeSpan): SpokenCue | undefined {
  return segments
    .flatMap(({ cues }) => cues)
    .filter(({ atSec }) => atSec >= startSec && atSec < endSec)
    .at(-1);
}

export interface PhaseSummary {
  phase: VideoSegment['phase'];
  /** Includes the rests. */
  durationSec: number;
  /** Each move once. Its left and right sides make one round. */
  moves: { segment: VideoSegment; roundCount: number }[];
}

export function summarizePhases(segments: VideoSegment[]): PhaseSummary[] {
  return [...new Set(listExercises(segments).map(({ phase }) => phase))].map((phase) => {
    const phaseSegments = segments.filter((segment) => segment.phase === phase);
    const rounds = listExercises(phaseSegments).filter(({ side }) => side !== 'right');
    const names = rounds.map(({ name }) => name);
    return {
      phase,
      durationSec: phaseSegments.reduce((sum, { durationSec }) => sum + durationSec, 0),
      moves: rounds
        .filter(({ name }, index) => names.indexOf(name) === index)
        .map((segment) => ({ segment, roundCount: names.filter((name) => name === segment.name).length })),
    };
  });
}
