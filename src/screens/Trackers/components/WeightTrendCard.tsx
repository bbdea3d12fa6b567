import { subMonths } from 'date-fns/subMonths';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeightRecord } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatRow } from '@/components/StatRow';
import { TrendChart } from '@/components/TrendChart';
import { useProfile } from '@/hooks/useProfile';
import { formatLocalDate, type LocalDate, parseLocalDate, toLocalDate } from '@/utils/dates';
import { listDailyWeights } from '@/utils/trackers/totals';
import { formatWeight, toDisplayWeight } from '@/utils/units';

import { ChartCard } from './ChartCard';
import { formatWeightChange } from '../format';

const PERIODS_IN_MONTHS = ['1', '3', '12'] as const;
const TARGET_TOLERANCE_KG = 0.1;

interface WeightTrendCardProps {
  /** Latest first. */
  entries: WeightRecord[];
  today: LocalDate;
}

export function WeightTrendCard({ entries, today }: WeightTrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { weightKg, targetWeightKg, unitSystem: units, isPregnantOrBreastfeeding } = useProfile();
  const [period, setPeriod] = useState<(typeof PERIODS_IN_MONTHS)[number]>('1');
  const from = toLocalDate(subMonths(parseLocalDate(today), Number(period)));
  const periodEntries = entries.filter(({ date }) => date >= from);
  const currentKg = entries[0]?.weightKg ?? weightKg;
  const firstKg = periodEntries.at(-1)?.weightKg ?? currentKg;
  const remainingKg = Math.abs(currentKg - targetWeightKg);
  const current = formatWeight(currentKg, units);
  const target = formatWeight(targetWeightKg, units);
  const remainingText =
    remainingKg < TARGET_TOLERANCE_KG
      ? t('trackers.weight.atTarget')
      : t('trackers.weight.toTarget', { weight: formatWeight(remainingKg, units) });

  return (
    <ChartCard
      title={t('trackers.weight.title')}
      subtitle={isPregnantOrBreastfeeding ? t('trackers.weight.targetPaused') : remainingText}
    >
      <SegmentedControl
        label={t('trackers.weight.period')}
        options={PERIODS_IN_MONTHS.map((value) => ({
          value,
          label: t('trackers.weight.months', { count: Number(value) }),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <StatRow
        items={[
          { label: t('trackers.weight.current'), value: current },
          { label: t('trackers.weight.change'), value: formatWeightChange(currentKg - firstKg, units) },
          { label: t('trackers.weight.target'), value: target },
        ]}
      />
      {periodEntries.length > 0 ? (
        <TrendChart
          label={t('trackers.weight.chart', { first: formatWeight(firstKg, units), last: current, target })}
          data={listDailyWeights(periodEntries).map((entry) => ({
            x: +parseLocalDate(entry.date),
            y: toDisplayWeight(entry.weightKg, units),
          }))}
          formatX={(x) => formatLocalDate(toLocalDate(new Date(x)), 'd MMM')}
          target={{
            value: toDisplayWeight(targetWeightKg, units),
            label: t('trackers.weight.targetLine', { weight: target }),
          }}
        />
      ) : (
        <Notice title={t('trackers.weight.emptyTitle')} message={t('trackers.weight.emptyMessage')} />
      )}
    </ChartCard>
  );
}
