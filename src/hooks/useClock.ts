import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { type LocalDate, toLocalDate } from '@/utils/dates';

const DATE_CHECK_INTERVAL_MS = 5_000;

/** Returns `select(now)`, read again every `intervalMs` and on return to the foreground. */
export function useClockValue<Value>(select: (now: Date) => Value, intervalMs: number): Value {
  const { clock } = useServices();
  const [value, setValue] = useState(() => select(clock.now()));

  useEffect(() => {
    const refresh = (): void => setValue(select(clock.now()));
    const timer = setInterval(refresh, intervalMs);
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, select, intervalMs]);

  return value;
}

const selectInstant = (now: Date): Date => now;

export function useNow(intervalMs: number): Date {
  return useClockValue(selectInstant, intervalMs);
}

/** Returns today's date, and renders again only when it changes. */
export function useToday(): LocalDate {
  return useClockValue(toLocalDate, DATE_CHECK_INTERVAL_MS);
}
