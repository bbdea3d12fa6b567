import { filter, tap } from 'rxjs';

import type { LocalNotification, Push } from '@/services/Push';

import type { DevContext } from '../DevContext';
import { createPermission, createStoredList, observeSetting } from './standInState';
import { tappedNotificationSetting } from '../settings/trackers';

export const SCHEDULED_NOTIFICATIONS_KEY = 'standIn/push/scheduled';

export type ScheduledNotification = Omit<LocalNotification, 'at'> & { at: string };

export function createPushStandIn(context: DevContext): Push {
  const { calls, clock, settings } = context;
  const permission = createPermission(context, 'push');
  const scheduled = createStoredList<ScheduledNotification>(context, SCHEDULED_NOTIFICATIONS_KEY);

  return {
    register() {
      calls.push({ name: 'push.register' });
      return permission.request();
    },
    hasPermission: async () => permission.isGranted(),
    openSettings: async () => void calls.push({ name: 'push.openSettings' }),
    async schedule(notification) {
      if (notification.at <= clock.now()) return;
      calls.push({ name: 'push.schedule', argument: notification });
      await scheduled.put({ ...notification, at: notification.at.toISOString() });
    },
    cancel(ids) {
      calls.push({ name: 'push.cancel', argument: ids });
      return scheduled.remove(ids);
    },
    listScheduledIds: async () => (await scheduled.list()).map(({ id }) => id),
    opened$: observeSetting(context, tappedNotificationSetting).pipe(
      filter((channel) => channel !== null),
      tap(() => void settings.set(tappedNotificationSetting.key, null)),
    ),
  };
}
