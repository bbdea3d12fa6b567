import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutRecord } from '@/api/generated';
import { StatRow } from '@/components/StatRow';
import { formatNumber } from '@/utils/numbers';
import { sumWorkouts } from '@/utils/videos/workoutHistory';

/** The count, minutes and kcal of `workouts`, for a featured card. */
export function WorkoutTotalsRow({ workouts }: { workouts: WorkoutRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { completedCount, minutes, kcal } = sumWorkouts(workouts);
  return (
    <StatRow
      onPrimary
      items={[
        {
          label: t('library.history.workouts', { count: completedCount }),
          value: formatNumber(completedCount),
        },
        { label: t('player.minutes'), value: formatNumber(minutes) },
        { label: t('player.kcal'), value: formatNumber(kcal) },
      ]}
    />
  );
}
