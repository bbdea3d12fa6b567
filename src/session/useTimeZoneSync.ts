import { useCallback, useEffect } from 'react';

import { useClockValue } from '@/hooks/useClock';
import { queueProfileChange, selectProfile } from '@/sync/areas/profile';

import { useMember } from './hooks';

const CHECK_INTERVAL_MS = 60_000;

/** Updates her profile's time zone at launch and whenever the phone's changes. */
export function useTimeZoneSync(): void {
  const member = useMember();
  const getTimeZone = useCallback(() => member.services.clock.getTimeZone(), [member]);
  const timeZone = useClockValue(getTimeZone, CHECK_INTERVAL_MS);

  useEffect(() => {
    if (selectProfile(member.store.getState())?.timeZone !== timeZone)
      queueProfileChange(member, { timeZone }).catch(member.services.crashReporter.reportError);
  }, [member, timeZone]);
}
