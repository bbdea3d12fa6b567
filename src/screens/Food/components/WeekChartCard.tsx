import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/ChartCard';
import { WeekBarChart } from '@/components/WeekBarChart';
import { formatLocalDate, type LocalDate } from '@/utils/dates';
import type { DayKcal } from '@/utils/food/diary';
import { formatKcal } from '@/utils/food/foodItem';
import { calculateDailyAverage } from '@/utils/statistics';

interface WeekChartCardProps {
  days: DayKcal[];
  selectedDate: LocalDate;
  today: LocalDate;
}

export function WeekChartCard({ days, selectedDate, today }: WeekChartCardProps): ReactNode {
  const { t } = useTranslation();
  const averageKcal = calculateDailyAverage(days, today);
  if (averageKcal === null) return null;

  return (
    <ChartCard
      title={t('food.chart.title')}
      subtitle={t('food.chart.average', { kcal: formatKcal(averageKcal) })}
    >
      <WeekBarChart
        data={days.map((day) => ({ ...day, label: formatLocalDate(day.date, 'EEEEE') }))}
        label={days
          .map(({ date, value }) => `${formatLocalDate(date, 'EEEE')} ${formatKcal(value)}`)
          .join(', ')}
        highlightIndex={days.findIndex(({ date }) => date === selectedDate)}
      />
    </ChartCard>
  );
}
