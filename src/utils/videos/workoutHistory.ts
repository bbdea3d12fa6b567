import type { WorkoutRecord } from '@/api/generated';

import { type DateRange, listLocalDates, type LocalDate } from '../dates';
import { groupByWeek, type Week } from '../weeks';

export interface WorkoutTotals {
  completedCount: number;
  minutes: number;
  kcal: number;
}

/** Minutes and kcal include the workouts that she ended early. */
export function sumWorkouts(workouts: WorkoutRecord[]): WorkoutTotals {
  return {
    completedCount: workouts.filter(({ completed }) => completed).length,
    minutes: Math.round(workouts.reduce((sum, { completedSec }) => sum + completedSec, 0) / 60),
    kcal: workouts.reduce((sum, { kcalBurned }) => sum + kcalBurned, 0),
  };
}

export function listDailyMinutes(
  workouts: WorkoutRecord[],
  range: DateRange,
): { date: LocalDate; minutes: number }[] {
  return listLocalDates(range).map((date) => ({
    date,
    minutes: sumWorkouts(workouts.filter((workout) => workout.date === date)).minutes,
  }));
}

export function sortNewestFirst(workouts: WorkoutRecord[]): WorkoutRecord[] {
  return [...workouts].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}

/** Returns the weeks that have a workout, and each week's workouts, newest first. */
export function groupWorkoutsByWeek(workouts: WorkoutRecord[]): Week<WorkoutRecord>[] {
  return groupByWeek(sortNewestFirst(workouts), ({ date }) => date);
}
