import type { StepsRecord } from '@/api/generated';

import type { LocalDate } from '../dates';

export interface DaySteps {
  date: LocalDate;
  steps: number;
  isPartial: boolean;
}

/** Each installation counts the same steps, so the day shows the largest count and not their sum. */
export function getDaySteps(records: StepsRecord[], date: LocalDate): DaySteps {
  const [largest] = records.filter((record) => record.date === date).sort((a, b) => b.steps - a.steps);
  return { date, steps: largest?.steps ?? 0, isPartial: largest?.isPartial ?? false };
}
