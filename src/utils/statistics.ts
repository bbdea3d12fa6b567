import type { LocalDate } from './dates';

export interface DailyValue {
  date: LocalDate;
  value: number;
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Averages the days before `today` that have a value, or returns null when there are none.
 * A day with no value is unknown rather than zero, and `today` is incomplete.
 */
export function calculateDailyAverage(days: DailyValue[], today: LocalDate): number | null {
  const values = days.filter(({ date, value }) => date < today && value > 0).map(({ value }) => value);
  return values.length > 0 ? sumValues(values) / values.length : null;
}
