import { getCalendars } from 'expo-localization';

import type { Clock } from '../Clock';

export const systemClock: Clock = {
  now: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
