import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';

import { addLocalDays, listLocalDates, type LocalDate, parseLocalDate, toLocalDate } from '../dates';
import type { Fast } from './fasting';

/** Android allows 50 pending notifications and iOS 64. */
const MAX_PENDING_NOTIFICATIONS = 48;
// One slot is for the end of a fast, and one for the live Q&A.
const MAX_WATER_REMINDERS = MAX_PENDING_NOTIFICATIONS - 2;
const SCHEDULED_DAY_COUNT = 7;
const FIRST_REMINDER_MIN = 8 * 60;
const LAST_REMINDER_MIN = 22 * 60;
// Android can deliver an inexact alarm this late, so an overdue end of a fast must not be cancelled sooner.
const MAX_DELIVERY_DELAY_HOURS = 1;

export interface Reminder {
  /** Changes with `at`, so that equal ids mean equal reminders. */
  id: string;
  channel: 'water' | 'fasting';
  at: Date;
}

export interface ReminderInput {
  now: Date;
  /** Null when water reminders are off. */
  intervalMin: number | null;
  isWaterTargetReached: boolean;
  latestFast?: Fast;
}

const createReminder = (channel: Reminder['channel'], at: Date): Reminder => ({
  id: `${channel}-${at.getTime()}`,
  channel,
  at,
});

export function isReminderId(id: string): boolean {
  return /^(water|fasting)-\d+$/.test(id);
}

function listWaterTimes(date: LocalDate, intervalMin: number): Date[] {
  const length = Math.floor((LAST_REMINDER_MIN - FIRST_REMINDER_MIN) / intervalMin) + 1;
  // `set` uses wall-clock time, so the first reminder is at 08:00 also on the day of a DST change.
  return Array.from({ length }, (_, index) =>
    set(parseLocalDate(date), { hours: 0, minutes: FIRST_REMINDER_MIN + index * intervalMin }),
  );
}

function listWaterReminders({ now, intervalMin, isWaterTargetReached }: ReminderInput): Reminder[] {
  if (intervalMin === null) return [];
  const from = addLocalDays(toLocalDate(now), isWaterTargetReached ? 1 : 0);
  return listLocalDates({ from, to: addLocalDays(from, SCHEDULED_DAY_COUNT - 1) })
    .flatMap((date) => listWaterTimes(date, intervalMin))
    .filter((at) => at > now)
    .slice(0, MAX_WATER_REMINDERS)
    .map((at) => createReminder('water', at));
}

function listFastReminders({ now, latestFast }: ReminderInput): Reminder[] {
  if (!latestFast || latestFast.state === 'broken') return [];
  const isStale = now >= addHours(latestFast.targetAt, MAX_DELIVERY_DELAY_HOURS);
  return isStale ? [] : [createReminder('fasting', latestFast.targetAt)];
}

/** Returns every reminder that should be pending. Later days are included, so the app can stay closed. */
export function buildReminderSchedule(input: ReminderInput): Reminder[] {
  return [...listFastReminders(input), ...listWaterReminders(input)];
}
