import { addHours } from 'date-fns/addHours';

import type { FastRecord, FastState } from '@/api/generated';

import { addLocalDays, type DateRange, type LocalDate } from '../dates';

export const FAST_TARGET_HOURS = 16;
export const EATING_WINDOW_HOURS = 8;
export const MAX_BACKDATE_HOURS = 48;

/** A fast as of one instant, derived from its record's timestamps. */
export interface Fast {
  id: string;
  record: FastRecord;
  state: FastState;
  startAt: Date;
  targetAt: Date;
  /** When it ended; for an active fast, when it will. */
  endAt: Date;
  elapsedSec: number;
  progress: number;
}

export type StartProblem = 'inFuture' | 'tooLongAgo' | 'overlapsPrevious';

/** Returns the start dates that can hold an active fast or the one before it, in any time zone. */
export function getRecentFastRange(today: LocalDate): DateRange {
  return { from: addLocalDays(today, -4), to: addLocalDays(today, 1) };
}

export function resolveFast(record: FastRecord, now: Date): Fast {
  const startAt = new Date(record.startAt);
  const targetAt = addHours(startAt, record.targetHours);
  const stoppedAt = record.endAt === null ? null : new Date(record.endAt);
  const isBroken = stoppedAt !== null && stoppedAt < targetAt;
  const isActive = stoppedAt === null && now < targetAt;
  const endAt = isBroken ? stoppedAt : targetAt;
  const elapsedSec = Math.max(0, ((isActive ? now : endAt).getTime() - startAt.getTime()) / 1000);
  const state = isActive ? 'active' : isBroken ? 'broken' : 'completed';
  const progress = elapsedSec / (record.targetHours * 3600);
  return { id: record.id, record, state, startAt, targetAt, endAt, elapsedSec, progress };
}

/** Returns the fasts to show, latest first. Of two that overlap, only the earlier one is shown. */
export function listFasts(records: FastRecord[], now: Date): Fast[] {
  const fasts = records
    .map((record) => resolveFast(record, now))
    .sort((a, b) => +a.startAt - +b.startAt || +a.endAt - +b.endAt || a.id.localeCompare(b.id));
  const shownFasts: Fast[] = [];
  for (const fast of fasts) {
    const previous = shownFasts.at(-1);
    if (!previous || fast.startAt >= previous.endAt) shownFasts.push(fast);
  }
  return shownFasts.reverse();
}

/** Returns when the eating window after `fast` closes, or null when it is not open. */
export function getEatingWindowEnd(fast: Fast | undefined, now: Date): Date | null {
  if (fast?.state !== 'completed') return null;
  const windowEnd = addHours(fast.endAt, EATING_WINDOW_HOURS);
  return now < windowEnd ? windowEnd : null;
}

export function findStartProblem(startAt: Date, previous: Fast | undefined, now: Date): StartProblem | null {
  if (startAt > now) return 'inFuture';
  if (startAt < addHours(now, -MAX_BACKDATE_HOURS)) return 'tooLongAgo';
  return previous && startAt < previous.endAt ? 'overlapsPrevious' : null;
}
