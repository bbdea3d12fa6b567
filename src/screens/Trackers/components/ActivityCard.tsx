import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPointsQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatRow } from '@/components/StatRow';
import { WeekBarChart } from '@/components/WeekBarChart';
import { formatLocalDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';

import { ChartCard } from './ChartCard';
import { useActivityWeeks } from '../hooks/useActivityWeeks';

const WEEK_COUNT = 6;
const METRICS = ['workouts', 'minutes', 'workoutDays'] as const;

export function ActivityCard(): ReactNode {
  const { t } = useTranslation();
  const { weeks, thisWeek } = useActivityWeeks(WEEK_COUNT);
  const streakDays = useGetPointsQuery().data?.streakDays;
  const [metric, setMetric] = useState<(typeof METRICS)[number]>('workouts');

  return (
    <ChartCard title={t('trackers.progress.thisWeek')}>
      <StatRow
        items={[
          { label: t('trackers.progress.metrics.workouts'), value: formatNumber(thisWeek.workouts) },
          { label: t('trackers.progress.metrics.minutes'), value: formatNumber(thisWeek.minutes) },
          {
            label: t('trackers.progress.streak'),
            value: streakDays === undefined ? '–' : formatNumber(streakDays),
          },
        ]}
      />
      <Divider />
      {weeks.some(({ minutes }) => minutes > 0) ? (
        <>
          <AppText variant="label">{t('trackers.progress.byWeek', { count: WEEK_COUNT })}</AppText>
          <SegmentedControl
            label={t('trackers.progress.metric')}
            options={METRICS.map((value) => ({ value, label: t(`trackers.progress.metrics.${value}`) }))}
            value={metric}
            onChange={setMetric}
          />
          <WeekBarChart
            data={weeks.map((week) => ({ label: formatLocalDate(week.monday, 'd/M'), value: week[metric] }))}
            label={weeks
              .map((week) =>
                t('trackers.progress.weekValue', {
                  date: formatLocalDate(week.monday, 'd MMMM'),
                  value: week[metric],
                }),
              )
              .join(', ')}
            formatValue={(value) => (Number.isInteger(value) ? formatNumber(value) : '')}
          />
        </>
      ) : (
        <AppText variant="small" align="center">
          {t('trackers.progress.activityEmpty')}
        </AppText>
      )}
    </ChartCard>
  );
}
