import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { workoutRecords } from '@/sync/areas/workouts';
import { addLocalDays } from '@/utils/dates';
import { type ActivityWeek, getWeeksRange, summarizeWeek } from '@/utils/trackers/totals';

/** Returns the last `weekCount` weeks, from Monday to Sunday, ending with this one. */
export function useActivityWeeks(weekCount: number): { weeks: ActivityWeek[]; thisWeek: ActivityWeek } {
  const today = useToday();
  const range = getWeeksRange(today, weekCount);
  const { records } = useRecords(workoutRecords, range);
  return {
    weeks: Array.from({ length: weekCount }, (_, index) =>
      summarizeWeek(records, addLocalDays(range.from, 7 * index)),
    ),
    thisWeek: summarizeWeek(records, getWeeksRange(today, 1).from),
  };
}
