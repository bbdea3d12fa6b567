import { useCallback } from 'react';

import { useClockValue, useNow, useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { type RecordList, useRecords } from '@/hooks/useRecords';
import { useServices } from '@/services/ServicesContext';
import { fastRecords } from '@/sync/areas/trackers';
import {
  type Fast,
  getEatingWindowEnd,
  getRecentFastRange,
  listFasts,
  resolveFast,
} from '@/utils/trackers/fasting';

const PROGRESS_INTERVAL_MS = 60_000;

export interface CurrentFast {
  now: Date;
  active?: Fast;
  /** The latest fast that is over. */
  previous?: Fast;
  eatingWindowEnd: Date | null;
  isOffered: boolean;
  isLoading: boolean;
}

export function useIsFastingOffered(): boolean {
  const { isFastingOffered, isPregnantOrBreastfeeding } = useProfile();
  // The server's answer is stale while her change to the pregnancy question is queued.
  return isFastingOffered && !isPregnantOrBreastfeeding;
}

/** Renders again every `intervalMs`. */
export function useCurrentFast(intervalMs: number): CurrentFast {
  const isOffered = useIsFastingOffered();
  const { records, isLoading } = useRecords(fastRecords, getRecentFastRange(useToday()));
  // The clock is read on every render, because a record can be newer than the last tick.
  useNow(intervalMs);
  const now = useServices().clock.now();
  const fasts = listFasts(records, now);
  return {
    now,
    active: fasts.find(({ state }) => state === 'active'),
    previous: fasts.find(({ state }) => state !== 'active'),
    eatingWindowEnd: getEatingWindowEnd(fasts[0], now),
    isOffered,
    isLoading,
  };
}

/** Returns every fast, latest first. Renders again within a second of the active one reaching its target. */
export function useFasts(): RecordList<Fast> {
  const { records, isLoading } = useRecords(fastRecords);
  const countElapsedFasts = useCallback(
    (now: Date) =>
      records.filter((record) => !record.endAt && resolveFast(record, now).state === 'completed').length,
    [records],
  );
  useClockValue(countElapsedFasts, 1000);
  useNow(PROGRESS_INTERVAL_MS);
  return { records: listFasts(records, useServices().clock.now()), isLoading };
}
