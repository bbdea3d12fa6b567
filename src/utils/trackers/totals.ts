import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { StepsRecord, WaterRecord, WeightRecord, WorkoutRecord } from '@/api/generated';

import { addLocalDays, type DateRange, type LocalDate, parseLocalDate, toLocalDate } from '../dates';

export interface DaySteps {
  date: LocalDate;
  steps: number;
  isPartial: boolean;
}

export interface ActivityWeek {
  monday: LocalDate;
  workouts: number;
  minutes: number;
  workoutDays: number;
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function sumWaterMl(records: WaterRecord[], date: LocalDate): number {
  return sumValues(records.filter((record) => record.date === date).map(({ ml }) => ml));
}

/** Each installation counts the same steps, so the day shows the largest count and not their sum. */
export function getDaySteps(records: StepsRecord[], date: LocalDate): DaySteps {
  const [largest] = records.filter((record) => record.date === date).sort((a, b) => b.steps - a.steps);
  return { date, steps: largest?.steps ?? 0, isPartial: largest?.isPartial ?? false };
}

export function sortLatestFirst<Entry extends { id: string; at: string }>(entries: Entry[]): Entry[] {
  return [...entries].sort((a, b) => Date.parse(b.at) - Date.parse(a.at) || b.id.localeCompare(a.id));
}

/** Returns the last entry of each date, in date order. */
export function listDailyWeights(records: WeightRecord[]): WeightRecord[] {
  const entries = sortLatestFirst(records).reverse();
  return [...new Map(entries.map((entry) => [entry.date, entry])).values()].sort((a, b) =>
    a.date.localeCompare(b.date),
  );
}

/** Returns the dates from the Monday `weekCount - 1` weeks before this one to `today`. */
export function getWeeksRange(today: LocalDate, weekCount: number): DateRange {
  const monday = toLocalDate(startOfISOWeek(parseLocalDate(today)));
  return { from: addLocalDays(monday, -7 * (weekCount - 1)), to: today };
}

/** Minutes include workouts that she left early; the counts do not. */
export function summarizeWeek(records: WorkoutRecord[], monday: LocalDate): ActivityWeek {
  const sunday = addLocalDays(monday, 6);
  const weekRecords = records.filter(({ date }) => date >= monday && date <= sunday);
  const completedRecords = weekRecords.filter(({ completed }) => completed);
  return {
    monday,
    workouts: completedRecords.length,
    minutes: Math.round(sumValues(weekRecords.map(({ completedSec }) => completedSec)) / 60),
    workoutDays: new Set(completedRecords.map(({ date }) => date)).size,
  };
}
