import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FoodRecord } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { WeekBarChart } from '@/components/WeekBarChart';
import { formatLocalDate, type LocalDate } from '@/utils/dates';
import { formatKcal, sumNutrients } from '@/utils/food/foodItem';

interface WeekChartCardProps {
  dates: LocalDate[];
  selectedDate: LocalDate;
  entries: FoodRecord[];
}

export function WeekChartCard({ dates, selectedDate, entries }: WeekChartCardProps): ReactNode {
  const { t } = useTranslation();
  const days = dates.map((date) => ({
    date,
    kcal: sumNutrients(entries.filter((entry) => entry.date === date)).kcal,
  }));
  // A day with nothing logged is unknown, not zero, so it stays out of the average.
  const loggedDays = days.filter(({ kcal }) => kcal > 0);
  if (loggedDays.length === 0) return null;
  const averageKcal = loggedDays.reduce((total, { kcal }) => total + kcal, 0) / loggedDays.length;

  return (
    <Card>
      <View>
        <AppText variant="section" role="heading">
          {t('food.chart.title')}
        </AppText>
        <AppText variant="small">
          {t('food.chart.average', { count: loggedDays.length, kcal: formatKcal(averageKcal) })}
        </AppText>
      </View>
      <WeekBarChart
        data={days.map(({ date, kcal }) => ({ label: formatLocalDate(date, 'EEEEE'), value: kcal }))}
        label={days
          .map(({ date, kcal }) => `${formatLocalDate(date, 'EEEE')} ${formatKcal(kcal)}`)
          .join(', ')}
        highlightIndex={dates.indexOf(selectedDate)}
      />
    </Card>
  );
}
