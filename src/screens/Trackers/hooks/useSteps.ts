import { useBehaviorSubject } from '@/hooks/useBehaviorSubject';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useMember } from '@/session/hooks';
import { stepsRecords } from '@/sync/areas/trackers';
import { getStepCounter, type StepStatus } from '@/trackers/StepCounter';
import { getTrailingRange, listLocalDates } from '@/utils/dates';
import { type DaySteps, getDaySteps } from '@/utils/trackers/totals';

export interface WeekSteps {
  /** The last 7 dates, ending today. */
  days: DaySteps[];
  today: DaySteps;
  isLoading: boolean;
}

export function useStepStatus(): StepStatus {
  return useBehaviorSubject(getStepCounter(useMember()).status$);
}

export function useWeekSteps(): WeekSteps {
  const range = getTrailingRange(useToday(), 7);
  const { records, isLoading } = useRecords(stepsRecords, range);
  const days = listLocalDates(range).map((date) => getDaySteps(records, date));
  return { days, today: getDaySteps(records, range.to), isLoading };
}
