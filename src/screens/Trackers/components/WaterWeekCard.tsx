import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/ChartCard';
import { WeekBarChart } from '@/components/WeekBarChart';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { waterRecords } from '@/sync/areas/trackers';
import { formatLocalDate, getTrailingRange, listLocalDates } from '@/utils/dates';
import { calculateDailyAverage } from '@/utils/statistics';
import { getTargetsOn } from '@/utils/targets';
import { isWaterTargetReached, sumWaterMl } from '@/utils/trackers/water';

import { formatWaterNumber, formatWaterTotal } from '../format';

export function WaterWeekCard(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const units = profile.unitSystem;
  const today = useToday();
  const range = getTrailingRange(today, 7);
  const { records } = useRecords(waterRecords, range);
  const days = listLocalDates(range).map((date) => ({
    date,
    label: formatLocalDate(date, 'EEEEE'),
    value: sumWaterMl(records, date),
    target: getTargetsOn(profile, date).waterTargetMl,
  }));

  function getSubtitle(): string {
    const averageMl = calculateDailyAverage(days, today);
    if (averageMl === null) return t('trackers.water.weekEmpty');
    const average = formatWaterTotal(Math.round(averageMl / 10) * 10, units);
    const count = days.filter(({ value, target }) => isWaterTargetReached(value, target, units)).length;
    return count > 0
      ? t('trackers.water.weekSummary', { average, count })
      : t('trackers.water.weekAverage', { average });
  }

  return (
    <ChartCard title={t('trackers.lastSevenDays')} subtitle={getSubtitle()}>
      <WeekBarChart
        tone="water"
        height={140}
        data={days}
        label={days
          .map(({ date, value }) => `${formatLocalDate(date, 'EEEE')} ${formatWaterTotal(value, units)}`)
          .join(', ')}
        formatValue={(ml) => formatWaterNumber(ml, units)}
      />
    </ChartCard>
  );
}
