import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/ChartCard';
import { SegmentedControl } from '@/components/SegmentedControl';
import { WeekBarChart } from '@/components/WeekBarChart';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useRecords } from '@/hooks/useRecords';
import { workoutRecords } from '@/sync/areas/workouts';
import { type DateRange, formatLocalDate, type LocalDate } from '@/utils/dates';
import { getCalendarWeek, sumWorkouts } from '@/utils/trackers/workoutWeeks';

const METRICS = ['workouts', 'minutes'] as const;

export function WorkoutWeeksCard({ weeks, today }: { weeks: DateRange[]; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { records } = useRecords(workoutRecords, { from: weeks[0]?.from ?? today, to: today });
  const [metric, setMetric] = useState<(typeof METRICS)[number]>('workouts');
  const labelPattern = useIsTextLarge() ? 'd/M' : 'd MMM';
  const title = t('trackers.progress.byWeek');
  if (records.length === 0)
    return <ChartCard title={title} subtitle={t('trackers.progress.activityEmpty')} />;

  const { workouts, minutes } = sumWorkouts(records, getCalendarWeek(today));
  const bars = weeks.map((week) => ({
    date: formatLocalDate(week.from, 'd MMM'),
    label: formatLocalDate(week.from, labelPattern),
    value: sumWorkouts(records, week)[metric],
  }));

  return (
    <ChartCard title={title} subtitle={t('trackers.progress.thisWeek', { count: workouts, minutes })}>
      <WeekBarChart
        height={140}
        data={bars}
        label={bars.map(({ date, value }) => t('trackers.progress.weekValue', { date, value })).join(', ')}
      />
      <SegmentedControl
        label={t('trackers.progress.metric')}
        options={METRICS.map((value) => ({ value, label: t(`trackers.progress.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
    </ChartCard>
  );
}
