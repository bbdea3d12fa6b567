import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { WorkoutRecord } from '@/api/generated';

import { addLocalDays, type DateRange, type LocalDate, parseLocalDate, toLocalDate } from '../dates';
import { sumValues } from '../statistics';

export interface WorkoutTotals {
  workouts: number;
  minutes: number;
}

/** Returns the week of `date`, from Monday to Sunday. */
export function getCalendarWeek(date: LocalDate): DateRange {
  const from = toLocalDate(startOfISOWeek(parseLocalDate(date)));
  return { from, to: addLocalDays(from, 6) };
}

/** Returns the `weekCount` calendar weeks that end with the week of `today`, earliest first. */
export function listCalendarWeeks(today: LocalDate, weekCount: number): DateRange[] {
  return Array.from({ length: weekCount }, (_, index) =>
    getCalendarWeek(addLocalDays(today, -7 * (weekCount - 1 - index))),
  );
}

/** Minutes include workouts that she left early; the count does not. */
export function sumWorkouts(records: WorkoutRecord[], { from, to }: DateRange): WorkoutTotals {
  const rangeRecords = records.filter(({ date }) => date >= from && date <= to);
  return {
    workouts: rangeRecords.filter(({ completed }) => completed).length,
    minutes: Math.round(sumValues(rangeRecords.map(({ completedSec }) => completedSec)) / 60),
  };
}
