import type { PlanDay, PlanDayRecord, WorkoutRecord } from '@/api/generated';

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
