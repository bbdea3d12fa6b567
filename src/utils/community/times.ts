import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

import { i18next } from '@/locales';

import { formatDayLabel, formatTime, toLocalDate } from '../dates';

const MINUTES_PER_DAY = 24 * 60;
/** The resolution of `formatAge`. */
export const AGE_REFRESH_INTERVAL_MS = 60_000;

/** Returns "Just now", "12 min ago", "3 h ago", or the day. */
export function formatAge(instant: Date, now: Date): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return i18next.t('community.time.justNow');
  if (minutes < 60) return i18next.t('community.time.minutesAgo', { count: minutes });
  if (minutes < MINUTES_PER_DAY)
    return i18next.t('community.time.hoursAgo', { count: Math.floor(minutes / 60) });
  return formatDayLabel(toLocalDate(instant), toLocalDate(now));
}

/** Returns "Wednesday at 19:00" in the phone's time zone, with the date when it is a week or more away. */
export function formatSessionStart(startsAt: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(startsAt, now);
  const day =
    dayCount > 1 && dayCount < 7
      ? format(startsAt, 'EEEE')
      : formatDayLabel(toLocalDate(startsAt), toLocalDate(now));
  return i18next.t('community.time.dayAtTime', { day, time: formatTime(startsAt) });
}

export function formatCountdown(startsAt: Date, now: Date): string {
  const minutes = differenceInMinutes(startsAt, now, { roundingMethod: 'ceil' });
  if (minutes <= 0) return i18next.t('community.time.startingSoon');
  if (minutes < 60) return i18next.t('community.time.inMinutes', { count: minutes });
  const dayCount = differenceInCalendarDays(startsAt, now);
  if (minutes < MINUTES_PER_DAY || dayCount === 0)
    return i18next.t('community.time.inHours', { count: Math.round(minutes / 60) });
  return i18next.t('community.time.inDays', { count: dayCount });
}
