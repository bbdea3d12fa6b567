import { Mutex } from 'async-mutex';

import { i18next } from '@/locales';
import type { Push } from '@/services/Push';
import type { Services } from '@/services/Services';
import type { Member } from '@/session/Member';
import { getSessionManager } from '@/session/SessionManager';
import { selectProfile } from '@/sync/areas/profile';
import { waterRecords } from '@/sync/areas/trackers';
import { toLocalDate } from '@/utils/dates';
import { listFasts } from '@/utils/trackers/fasting';
import { buildReminderSchedule, isReminderId, type Reminder } from '@/utils/trackers/reminderSchedule';
import { isWaterTargetReached, sumWaterMl } from '@/utils/trackers/water';

import { listRecentFastRecords } from './fasts';

const mutex = new Mutex();
// A force stop on Android drops the alarms but not their ids, so each launch schedules all of them once.
const armedPushServices = new WeakSet<Push>();

async function listReminders(member: Member): Promise<Reminder[]> {
  const profile = selectProfile(member.store.getState());
  if (!profile || !(await member.services.push.hasPermission())) return [];
  const now = member.services.clock.now();
  const today = toLocalDate(now);
  const waterLogs = await member.records.list(waterRecords, { from: today, to: today });
  return buildReminderSchedule({
    now,
    intervalMin: profile.waterRemindersEnabled ? profile.reminderIntervalMin : null,
    isWaterTargetReached: isWaterTargetReached(
      sumWaterMl(waterLogs, today),
      profile.waterTargetMl,
      profile.unitSystem,
    ),
    latestFast: listFasts(await listRecentFastRecords(member), now)[0],
  });
}

/** Makes the pending water and fasting notifications those of the signed-in member, or none. */
export function refreshReminders(services: Services): Promise<void> {
  const { push } = services;
  return mutex.runExclusive(async () => {
    const { member } = getSessionManager(services);
    const reminders = member ? await listReminders(member) : [];
    const scheduledIds = (await push.listScheduledIds()).filter(isReminderId);

    const staleIds = scheduledIds.filter((id) => !reminders.some((reminder) => reminder.id === id));
    if (staleIds.length > 0) await push.cancel(staleIds);

    const armedIds = armedPushServices.has(push) ? scheduledIds : [];
    for (const reminder of reminders.filter(({ id }) => !armedIds.includes(id))) {
      await push.schedule({
        ...reminder,
        title: i18next.t(`trackers.notifications.${reminder.channel}.title`),
        body: i18next.t(`trackers.notifications.${reminder.channel}.body`),
      });
    }
    armedPushServices.add(push);
  });
}
