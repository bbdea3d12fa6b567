import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekBarChart } from '@/components/WeekBarChart';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { waterRecords } from '@/sync/areas/trackers';
import { formatLocalDate, getTrailingRange, listLocalDates } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { getTargetsOn } from '@/utils/targets';
import { sumValues, sumWaterMl } from '@/utils/trackers/totals';
import { toDisplayVolume } from '@/utils/units';

import { ChartCard } from './ChartCard';
import { formatWaterTotal } from '../format';

const EMPTY_CHART_HEIGHT = 72;

export function WaterWeekCard(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const units = profile.unitSystem;
  const range = getTrailingRange(useToday(), 7);
  const { records } = useRecords(waterRecords, range);
  const days = listLocalDates(range).map((date) => ({ date, ml: sumWaterMl(records, date) }));

  function getSubtitle(): string {
    // A day with nothing logged is unknown, not zero, so it stays out of the average.
    const loggedDays = days.filter(({ ml }) => ml > 0);
    if (loggedDays.length === 0) return t('trackers.water.weekEmpty');
    const averageMl = sumValues(loggedDays.map(({ ml }) => ml)) / loggedDays.length;
    const average = formatWaterTotal(Math.round(averageMl / 10) * 10, units);
    const count = days.filter(({ date, ml }) => ml >= getTargetsOn(profile, date).waterTargetMl).length;
    return count > 0
      ? t('trackers.water.weekSummary', { average, count })
      : t('trackers.water.weekAverage', { average });
  }

  return (
    <ChartCard title={t('trackers.lastSevenDays')} subtitle={getSubtitle()}>
      <WeekBarChart
        tone="water"
        height={records.length > 0 ? undefined : EMPTY_CHART_HEIGHT}
        data={days.map(({ date, ml }) => ({
          label: formatLocalDate(date, 'EEEEE'),
          value: toDisplayVolume(ml, units),
        }))}
        label={days
          .map(({ date, ml }) => `${formatLocalDate(date, 'EEEE')} ${formatWaterTotal(ml, units)}`)
          .join(', ')}
        formatValue={(value) =>
          units === 'metric' ? `${formatNumber(value / 1000, 2)} L` : formatNumber(value)
        }
      />
    </ChartCard>
  );
}
