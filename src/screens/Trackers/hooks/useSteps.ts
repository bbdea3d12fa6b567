import { useBehaviorSubject } from '@/hooks/useBehaviorSubject';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useMember } from '@/session/hooks';
import { stepsRecords } from '@/sync/areas/trackers';
import { getStepCounter, type StepStatus } from '@/trackers/StepCounter';
import { getTrailingRange, listLocalDates } from '@/utils/dates';
import { type DaySteps, getDaySteps } from '@/utils/trackers/steps';

export interface RecentSteps {
  /** One per date, ending today. */
  days: DaySteps[];
  today: DaySteps;
  isLoading: boolean;
}

export function useStepStatus(): StepStatus {
  return useBehaviorSubject(getStepCounter(useMember()).status$);
}

export function useRecentSteps(dayCount: number): RecentSteps {
  const range = getTrailingRange(useToday(), dayCount);
  const { records, isLoading } = useRecords(stepsRecords, range);
  const days = listLocalDates(range).map((date) => getDaySteps(records, date));
  return { days, today: getDaySteps(records, range.to), isLoading };
}
