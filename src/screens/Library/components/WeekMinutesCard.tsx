import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutRecord } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { WeekBarChart } from '@/components/WeekBarChart';
import { useToday } from '@/hooks/useClock';
import { formatLocalDate, getTrailingRange } from '@/utils/dates';
import { listDailyMinutes } from '@/utils/videos/workoutHistory';

export function WeekMinutesCard({ workouts }: { workouts: WorkoutRecord[] }): ReactNode {
  const { t } = useTranslation();
  const days = listDailyMinutes(workouts, getTrailingRange(useToday(), 7));
  return (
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
  );
}
