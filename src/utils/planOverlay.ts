import type { PlanDay, PlanDayRecord, WorkoutRecord } from '@/api/generated';

import type { LocalDate } from './dates';

export function isDayFinished({ state }: PlanDay): boolean {
  return state === 'done' || state === 'skipped';
}

/** Returns the server's `days` with this phone's records applied, so that the plan advances offline. */
export function overlayPlanDays(
  days: PlanDay[],
  workouts: WorkoutRecord[],
  dayRecords: PlanDayRecord[],
): PlanDay[] {
  let isPreviousFinished = true;
  return days.map((day) => {
    const recordedState = dayRecords.find(({ id }) => id === day.id)?.state;
    const hasWorkout = workouts.some(({ planDayId, completed }) => completed && planDayId === day.id);
    let { state } = day;
    if (hasWorkout || recordedState === 'done') state = 'done';
    else if (recordedState === 'skipped' && state !== 'done') state = 'skipped';
    else if (state === 'locked' && isPreviousFinished) state = 'available';
    const overlaidDay = { ...day, state };
    isPreviousFinished = isDayFinished(overlaidDay);
    return overlaidDay;
  });
}

/** Returns the date on which `day` was first done, or undefined if no record completes it. */
export function getCompletionDate(
  day: PlanDay,
  workouts: WorkoutRecord[],
  dayRecords: PlanDayRecord[],
): LocalDate | undefined {
  const completions = [
    ...workouts.filter(({ planDayId, completed }) => completed && planDayId === day.id),
    ...dayRecords.filter(({ id, state }) => state === 'done' && id === day.id),
  ];
  return completions.map(({ date }) => date).sort()[0];
}
