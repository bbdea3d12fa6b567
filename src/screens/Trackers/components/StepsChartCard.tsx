import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatRow } from '@/components/StatRow';
import { WeekBarChart } from '@/components/WeekBarChart';
import { formatLocalDate, type LocalDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { calculateDailyAverage, sumValues } from '@/utils/statistics';
import type { DaySteps } from '@/utils/trackers/steps';

const WEEK_DAY_COUNT = 7;

/** Charts the last week of `days`, or all of them. */
export function StepsChartCard({ days, today }: { days: DaySteps[]; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const shownDays = days.slice(-dayCount);
  const bars = shownDays.map(({ date, steps }) => ({
    date,
    label: formatLocalDate(date, dayCount === WEEK_DAY_COUNT ? 'EEEEE' : 'd MMM'),
    value: steps,
  }));
  const counts = bars.map(({ value }) => value);
  const average = calculateDailyAverage(bars, today);

  return (
    <Card>
      <SegmentedControl
        label={t('trackers.period')}
        options={[WEEK_DAY_COUNT, days.length].map((count) => ({
          value: count,
          label: t('trackers.steps.lastDays', { count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <WeekBarChart
        tone="steps"
        data={bars}
        label={bars
          .map(({ date, value }) =>
            t('trackers.steps.dayCount', {
              day: formatLocalDate(date, 'EEEE d MMMM'),
              steps: formatNumber(value),
            }),
          )
          .join(', ')}
      />
      <StatRow
        items={[
          { label: t('trackers.steps.average'), value: average === null ? '–' : formatNumber(average) },
          { label: t('trackers.steps.best'), value: formatNumber(Math.max(...counts)) },
          { label: t('trackers.steps.total'), value: formatNumber(sumValues(counts)) },
        ]}
      />
      {shownDays.some(({ date, isPartial }) => isPartial && date < today) && (
        <AppText variant="caption" align="center">
          {t('trackers.steps.partialDays')}
        </AppText>
      )}
    </Card>
  );
}
