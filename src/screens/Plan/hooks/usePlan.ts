import { useMemo } from 'react';

import type { Plan, PlanDay } from '@/api/generated';
import { useGetPlanQuery } from '@/api/plan';
import { useToday } from '@/hooks/useClock';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRecords } from '@/hooks/useRecords';
import { planDayRecords, workoutRecords } from '@/sync/areas/workouts';
import { addLocalDays } from '@/utils/dates';
import { getCompletionDate, isDayFinished, overlayPlanDays } from '@/utils/planOverlay';

const OVERLAY_DAY_COUNT = 60;

export type MemberPlanDay = PlanDay & { needsPremium: boolean };

export interface MemberPlan extends Plan {
  days: MemberPlanDay[];
  /** The first day that is neither done nor skipped; undefined when the plan is finished. */
  currentDay: MemberPlanDay | undefined;
  /** The latest day that was first done on today's date. */
  dayDoneToday: MemberPlanDay | undefined;
  /** The first unfinished day that needs Premium. */
  firstPremiumDay: MemberPlanDay | undefined;
  doneCount: number;
}

export interface PlanQuery {
  plan: MemberPlan | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function usePlan(): PlanQuery {
  const { data, error, refetch } = useGetPlanQuery();
  const { premiumActive } = useEntitlement();
  const today = useToday();
  // Tomorrow is included because travelling west moves her date back.
  const range = { from: addLocalDays(today, -OVERLAY_DAY_COUNT), to: addLocalDays(today, 1) };
  const { records: workouts, isLoading: areWorkoutsLoading } = useRecords(workoutRecords, range);
  const { records: dayRecords, isLoading: areDaysLoading } = useRecords(planDayRecords, range);
  // Without her records, a day that she has finished would be offered again.
  const isLoading = areWorkoutsLoading || areDaysLoading;

  const plan = useMemo(() => {
    if (!data || isLoading) return undefined;
    const days = overlayPlanDays(data.days, workouts, dayRecords).map((day) => ({
      ...day,
      needsPremium: day.premium && !premiumActive,
    }));
    return {
      ...data,
      days,
      currentDay: days.find((day) => !isDayFinished(day)),
      dayDoneToday: days.filter((day) => getCompletionDate(day, workouts, dayRecords) === today).at(-1),
      firstPremiumDay: days.find((day) => day.needsPremium && !isDayFinished(day)),
      doneCount: days.filter(({ state }) => state === 'done').length,
    };
  }, [data, isLoading, workouts, dayRecords, premiumActive, today]);

  return { plan, error: data ? undefined : error, refetch };
}
