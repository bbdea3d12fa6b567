import type { Level, WorkoutRecord } from '@/api/generated';

export const LEVELS: Level[] = ['beginner', 'intermediate', 'advanced'];

/** Returns the adjacent level when her last two ratings both say too easy, or both too hard. */
export function suggestLevel(
  level: Level,
  workouts: Pick<WorkoutRecord, 'rating' | 'startedAt'>[],
): Level | undefined {
  const [latest, previous] = workouts
    .filter(({ rating }) => rating)
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt))
    .map(({ rating }) => rating);
  if (latest !== previous) return undefined;
  if (latest === 'too_easy') return LEVELS[LEVELS.indexOf(level) + 1];
  return latest === 'too_hard' ? LEVELS[LEVELS.indexOf(level) - 1] : undefined;
}
