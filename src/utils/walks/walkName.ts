import type { WalkRecord } from '@/api/generated';
import { i18next } from '@/locales';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

/** Returns the route's name. A free walk is named after its time of day, in the phone's time zone. */
export function getWalkName({ routeName, startedAt }: Pick<WalkRecord, 'routeName' | 'startedAt'>): string {
  if (routeName) return routeName;
  if (!startedAt) return i18next.t('walks.freeWalk');

  const hour = new Date(startedAt).getHours();
  if (hour < AFTERNOON_START_HOUR) return i18next.t('walks.names.morning');
  return i18next.t(hour < EVENING_START_HOUR ? 'walks.names.afternoon' : 'walks.names.evening');
}
