import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { StatRow } from '@/components/StatRow';
import { WeekBarChart } from '@/components/WeekBarChart';
import { formatDayLabel, formatLocalDate, type LocalDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { type DaySteps, sumValues } from '@/utils/trackers/totals';

import { ChartCard } from './ChartCard';

export function StepsWeek({ days, today }: { days: DaySteps[]; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const countedDays = days.filter(({ steps }) => steps > 0);
  if (countedDays.length === 0) return null;
  const counts = countedDays.map(({ steps }) => steps);
  const formatSteps = (count: number): string =>
    t('trackers.steps.count', { count, steps: formatNumber(count) });

  return (
    <>
      <ChartCard title={t('trackers.lastSevenDays')}>
        <StatRow
          items={[
            { label: t('trackers.steps.average'), value: formatNumber(sumValues(counts) / counts.length) },
            { label: t('trackers.steps.best'), value: formatNumber(Math.max(...counts)) },
            { label: t('trackers.steps.total'), value: formatNumber(sumValues(counts)) },
          ]}
        />
        <WeekBarChart
          tone="steps"
          data={days.map(({ date, steps }) => ({ label: formatLocalDate(date, 'EEEEE'), value: steps }))}
          label={days
            .map(({ date, steps }) => `${formatLocalDate(date, 'EEEE')} ${formatSteps(steps)}`)
            .join(', ')}
        />
      </ChartCard>
      <ListCard>
        {[...countedDays].reverse().map(({ date, steps, isPartial }) => (
          <ListRow
            key={date}
            title={formatDayLabel(date, today)}
            subtitle={isPartial ? t('trackers.steps.partial') : undefined}
            value={formatSteps(steps)}
          />
        ))}
      </ListCard>
    </>
  );
}
