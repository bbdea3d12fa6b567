import type { WeightRecord } from '@/api/generated';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { type RecordList, useRecords } from '@/hooks/useRecords';
import { weightRecords } from '@/sync/areas/trackers';
import { addLocalDays, type DateRange } from '@/utils/dates';
import { sortLatestFirst } from '@/utils/trackers/sortLatestFirst';

/** Returns the entries dated within `range`, or all of them, latest first. */
export function useWeights(range?: DateRange): RecordList<WeightRecord> {
  const { records, isLoading } = useRecords(weightRecords, range);
  return { records: sortLatestFirst(records), isLoading };
}

/** Includes tomorrow, which is the date of an entry that she made before flying west. */
export function useRecentWeights(): RecordList<WeightRecord> {
  const today = useToday();
  return useWeights({ from: addLocalDays(today, -30), to: addLocalDays(today, 1) });
}

/** Her profile has the latest weight only once it has synced, so a recent entry comes first. */
export function useCurrentWeightKg(): number {
  const { weightKg } = useProfile();
  return useRecentWeights().records[0]?.weightKg ?? weightKg;
}
