import { useEffect, useState } from 'react';
import { throttleTime } from 'rxjs';

import { useServices } from '@/services/ServicesContext';

const MIN_INTERVAL_MS = 100;

/** Returns the compass heading, or null until the phone reports one. */
export function useHeading(): number | null {
  const { locationTracker } = useServices();
  const [heading, setHeading] = useState<number | null>(null);

  useEffect(() => {
    const subscription = locationTracker.heading$
      .pipe(throttleTime(MIN_INTERVAL_MS, undefined, { leading: true, trailing: true }))
      .subscribe(setHeading);
    return () => subscription.unsubscribe();
  }, [locationTracker]);

  return heading;
}
