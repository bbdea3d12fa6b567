import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/constants/layout';
import { formatGrams } from '@/utils/food/foodItem';
import { formatNumber } from '@/utils/numbers';

import { MACRONUTRIENTS } from './macronutrients';
import type { DayTotals } from '../hooks/useDayTotals';

interface MacroBarsProps {
  totals: DayTotals;
  direction: 'row' | 'column';
}

export function MacroBars({ totals: { eaten, targets }, direction }: MacroBarsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.bars, { flexDirection: direction }]}>
      {MACRONUTRIENTS.map(({ name, field, targetField }) => (
        <View key={name} style={[styles.bar, direction === 'row' && styles.barInRow]}>
          <View style={direction === 'column' && styles.labelsInLine}>
            <AppText variant="smallStrong" color="body">
              {t(`food.nutrients.${name}`)}
            </AppText>
            <AppText variant="caption">
              <AppText variant="smallStrong" color="title">
                {formatNumber(eaten[field])}
              </AppText>
              {` / ${formatGrams(targets[targetField])}`}
            </AppText>
          </View>
          <ProgressBar
            progress={eaten[field] / targets[targetField]}
            label={t(`food.nutrients.${name}`)}
            tone={name}
            height={6}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.md },
  bar: { gap: spacing.xs },
  barInRow: { flex: 1 },
  labelsInLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
