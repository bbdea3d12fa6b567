import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { foodRecords } from '@/sync/areas/food';
import type { LocalDate } from '@/utils/dates';
import { type Nutrients, sumNutrients } from '@/utils/food/foodItem';
import { getTargetsOn, type Targets } from '@/utils/targets';

export interface DayTotals {
  eaten: Nutrients;
  targets: Targets;
  /** Negative when the day is over its target. */
  remainingKcal: number;
  isLoading: boolean;
}

/** Returns what she logged on `date`, against the targets that applied on that date. */
export function useDayTotals(date: LocalDate): DayTotals {
  const { records, isLoading } = useRecords(foodRecords, { from: date, to: date });
  const targets = getTargetsOn(useProfile(), date);
  const eaten = sumNutrients(records);
  return { eaten, targets, remainingKcal: targets.kcalTarget - eaten.kcal, isLoading };
}
