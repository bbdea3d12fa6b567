import { subMinutes } from 'date-fns/subMinutes';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetNextLiveSessionQuery } from '@/api/generated';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useServices } from '@/services/ServicesContext';
import { useMember, useSessionManager } from '@/session/hooks';
import type { StoredValue } from '@/store/StoredValues';
import { formatTime } from '@/utils/dates';

const REMINDER_ID = 'live-session';
export const REMINDER_LEAD_MINUTES = 15;

export const liveReminderValue: StoredValue<boolean> = { name: 'liveSessionReminder', defaultValue: false };

/** Keeps the reminder on the next session as it is edited, cancelled or followed by another. */
export function useCommunityEffects(): void {
  const { t } = useTranslation();
  const { clock, crashReporter, push } = useServices();
  const member = useMember();
  const sessions = useSessionManager();
  const [isReminderOn] = useStoredValue(liveReminderValue);
  const session = useGetNextLiveSessionQuery(undefined, { skip: !isReminderOn }).currentData?.session;

  useEffect(() => {
    if (!isReminderOn) return;
    return () => {
      // Android also unmounts the screens when she leaves the app, and the reminder must outlive that.
      const isStillOn = sessions.member === member && member.values.get(liveReminderValue);
      if (!isStillOn) push.cancel([REMINDER_ID]).catch(crashReporter.reportError);
    };
  }, [crashReporter, isReminderOn, member, push, sessions]);

  useEffect(() => {
    if (session === undefined) return;
    const at = session?.state === 'scheduled' ? subMinutes(session.startsAt, REMINDER_LEAD_MINUTES) : null;
    const change =
      session && at && at > clock.now()
        ? push.schedule({
            id: REMINDER_ID,
            channel: 'live',
            title: t('community.live.title'),
            body: t('community.live.reminderBody', { time: formatTime(new Date(session.startsAt)) }),
            at,
          })
        : push.cancel([REMINDER_ID]);
    change.catch(crashReporter.reportError);
  }, [clock, crashReporter, push, session, t]);
}
