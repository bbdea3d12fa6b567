import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { i18next } from '@/locales';

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Returns the date of `instant` in the phone's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the first instant of `date` in the phone's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns the `dayCount` dates that end on `to`. */
export function getTrailingRange(to: LocalDate, dayCount: number): DateRange {
  return { from: addLocalDays(to, 1 - dayCount), to };
}

export function listLocalDates({ from, to }: DateRange): LocalDate[] {
  const length = differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from)) + 1;
  return Array.from({ length }, (_, index) => addLocalDays(from, index));
}

/** Formats `date` with a date-fns `pattern`, such as `EEEE d MMMM`. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseLocalDate(date), pattern);
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year when that differs from `today`'s. */
export function formatDayLabel(date: LocalDate, today: LocalDate): string {
  if (date === today) return i18next.t('dates.today');
  if (date === addLocalDays(today, -1)) return i18next.t('dates.yesterday');
  if (date === addLocalDays(today, 1)) return i18next.t('dates.tomorrow');
  return formatLocalDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Formats the time of day in the phone's locale. */
export function formatTime(instant: Date): string {
  return instant.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Rounds the length of one workout or walk to whole minutes, and never down to 0. */
export function toWholeMinutes(durationSec: number): number {
  return Math.max(1, Math.round(durationSec / 60));
}

/** Formats a duration as `m:ss`, or `h:mm:ss` from one hour. */
export function formatTimer(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
