import type { PointsLedgerEntry } from '@/api/generated';
import { type LocalDate, toLocalDate } from '@/utils/dates';

/** Returns the date of the entry's activity, or else the date on which it was booked. */
export function getLedgerDate({ date, createdAt }: PointsLedgerEntry): LocalDate {
  return date ?? toLocalDate(new Date(createdAt));
}
