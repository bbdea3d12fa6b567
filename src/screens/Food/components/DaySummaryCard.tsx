import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useRecords } from '@/hooks/useRecords';
import { workoutRecords } from '@/sync/areas/workouts';
import type { LocalDate } from '@/utils/dates';
import { formatKcal } from '@/utils/food/foodItem';
import { formatNumber } from '@/utils/numbers';
import { sumValues } from '@/utils/statistics';

import { EmptyDayHint } from './EmptyDayHint';
import { MacroBars } from './MacroBars';
import { useDayTotals } from '../hooks/useDayTotals';

export function DaySummaryCard({ date, isEmpty }: { date: LocalDate; isEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const totals = useDayTotals(date);
  const { eaten, targets, remainingKcal } = totals;
  const workouts = useRecords(workoutRecords, { from: date, to: date }).records;
  const burnedKcal = sumValues(workouts.map(({ kcalBurned }) => kcalBurned));
  const isOverTarget = remainingKcal < 0;

  return (
    <Card testID="day-summary">
      <View style={styles.headline}>
        <AppText variant="small">
          <AppText variant="statistic">{formatNumber(eaten.kcal)}</AppText>{' '}
          {t('food.summary.ofTarget', { target: formatNumber(targets.kcalTarget) })}
        </AppText>
        <AppText variant="smallStrong" color={isOverTarget ? 'body' : 'primary'}>
          {t(isOverTarget ? 'food.summary.over' : 'food.summary.left', {
            value: formatNumber(Math.abs(remainingKcal)),
          })}
        </AppText>
      </View>
      <ProgressBar progress={eaten.kcal / targets.kcalTarget} label={t('food.nutrients.calories')} />
      {isEmpty ? <EmptyDayHint /> : <MacroBars totals={totals} direction={isTextLarge ? 'column' : 'row'} />}
      {burnedKcal > 0 && (
        <AppText variant="caption">{t('food.summary.burned', { kcal: formatKcal(burnedKcal) })}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.xs,
  },
});
