import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { LocalDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';

import { MacroBars } from './MacroBars';
import { useDayTotals } from '../hooks/useDayTotals';

export function DaySummaryCard({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const totals = useDayTotals(date);
  const { eaten, targets, remainingKcal } = totals;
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
      <MacroBars totals={totals} direction={isTextLarge ? 'column' : 'row'} />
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
