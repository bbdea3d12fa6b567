import type { LocalDate } from '@/utils/dates';
import type { TimeSpan } from '@/utils/watchedTime';

import type { StoredValue } from './StoredValues';

/** A workout that was started and not yet finished. */
export interface WorkoutProgress {
  /** The id of the workout record that it becomes. */
  sessionId: string;
  videoId: string;
  planDayId?: string;
  title: string;
  startedAt: string;
  /** The date on which she last played it, or on which it reached 80%. */
  date: LocalDate;
  positionSec: number;
  watchedSpans: TimeSpan[];
  isCompleted: boolean;
}

/** Most recently played first, with one entry per video. */
export const workoutProgress: StoredValue<WorkoutProgress[]> = { name: 'workoutProgress', defaultValue: [] };

/** A workout that already counted can be resumed only on its own date, so that it cannot count twice. */
export function isResumable({ isCompleted, date }: WorkoutProgress, today: LocalDate): boolean {
  return !isCompleted || date === today;
}
