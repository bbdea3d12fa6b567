import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutRecord } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FeaturedCard } from '@/components/FeaturedCard';
import { StatRow } from '@/components/StatRow';
import { WeekBarChart } from '@/components/WeekBarChart';
import { formatLocalDate, getTrailingRange, type LocalDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { listDailyMinutes, sumWorkouts } from '@/utils/videos/workoutHistory';

interface HistorySummaryProps {
  workouts: WorkoutRecord[];
  today: LocalDate;
}

export function HistorySummary({ workouts, today }: HistorySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { completedCount, minutes, kcal } = sumWorkouts(workouts);
  const days = listDailyMinutes(workouts, getTrailingRange(today, 7));

  return (
    <>
      <FeaturedCard title={t('library.history.allTime')}>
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
      </FeaturedCard>
      <Card>
        <AppText variant="bodyStrong" role="heading">
          {t('library.history.week')}
        </AppText>
        <WeekBarChart
          label={t('library.history.week')}
          height={130}
          data={days.map((day) => ({ label: formatLocalDate(day.date, 'EEE'), value: day.minutes }))}
        />
      </Card>
    </>
  );
}
