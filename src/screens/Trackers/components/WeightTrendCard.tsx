import { subMonths } from 'date-fns/subMonths';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeightRecord } from '@/api/generated';
import { ChartCard } from '@/components/ChartCard';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TrendChart } from '@/components/TrendChart';
import { useProfile } from '@/hooks/useProfile';
import { formatLocalDate, type LocalDate, parseLocalDate, toLocalDate } from '@/utils/dates';
import { getDisplayWeightChange, listDailyWeights } from '@/utils/trackers/weight';
import { formatWeight, toDisplayWeight } from '@/utils/units';

import { formatWeightChange } from '../format';

const PERIODS_IN_MONTHS = [1, 3, 12];

export function WeightTrendCard({
  entries,
  today,
}: {
  entries: WeightRecord[];
  today: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const { targetWeightKg, unitSystem: units, isPregnantOrBreastfeeding } = useProfile();
  const [monthCount, setMonthCount] = useState(1);
  const from = toLocalDate(subMonths(parseLocalDate(today), monthCount));
  const allWeights = listDailyWeights(entries);
  const weights = allWeights.filter(({ date }) => date >= from);
  const first = weights[0];
  const last = weights.at(-1);
  const target = formatWeight(targetWeightKg, units);
  const targetLine = {
    value: toDisplayWeight(targetWeightKg, units),
    label: t('trackers.weight.targetLine', { weight: target }),
  };

  function getSubtitle(): string {
    if (allWeights.length < 2) return t('trackers.weight.noTrend');
    if (!first || !last || first === last) return t('trackers.weight.noTrendInPeriod');
    return t('trackers.weight.changeSince', {
      change: formatWeightChange(getDisplayWeightChange(first.weightKg, last.weightKg, units), units),
      date: formatLocalDate(first.date, 'd MMMM'),
    });
  }

  return (
    <ChartCard title={t('trackers.weight.trend')} subtitle={getSubtitle()}>
      {first && last && (
        <TrendChart
          label={t('trackers.weight.chart', {
            first: formatWeight(first.weightKg, units),
            last: formatWeight(last.weightKg, units),
          })}
          data={weights.map(({ date, weightKg }) => ({
            x: +parseLocalDate(date),
            y: toDisplayWeight(weightKg, units),
          }))}
          formatX={(x) => formatLocalDate(toLocalDate(new Date(x)), 'd MMM')}
          target={isPregnantOrBreastfeeding ? undefined : targetLine}
        />
      )}
      {allWeights.length > 1 && (
        <SegmentedControl
          label={t('trackers.period')}
          options={PERIODS_IN_MONTHS.map((count) => ({
            value: count,
            label: t('trackers.weight.months', { count }),
          }))}
          value={monthCount}
          onChange={setMonthCount}
        />
      )}
    </ChartCard>
  );
}
