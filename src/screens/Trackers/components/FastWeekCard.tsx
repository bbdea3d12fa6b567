import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChartCard } from '@/components/ChartCard';
import { ProgressRing } from '@/components/ProgressRing';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatLocalDate, getTrailingRange, listLocalDates, type LocalDate } from '@/utils/dates';
import type { Fast } from '@/utils/trackers/fasting';

/** One ring for each of the last 7 dates, filled by the longest fast that started on it. */
export function FastWeekCard({ fasts, today }: { fasts: Fast[]; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const days = listLocalDates(getTrailingRange(today, 7)).map((date) => ({
    date,
    progress: Math.max(
      0,
      ...fasts.filter(({ record }) => record.date === date).map(({ progress }) => progress),
    ),
  }));
  const count = days.filter(({ progress }) => progress === 1).length;

  return (
    <ChartCard
      title={t('trackers.lastSevenDays')}
      subtitle={count > 0 ? t('trackers.fasting.weekCompleted', { count }) : undefined}
    >
      <View style={styles.week}>
        {days.map(({ date, progress }) => (
          <View key={date} style={styles.day}>
            <ProgressRing
              size={36}
              strokeWidth={4}
              tone="fasting"
              progress={progress}
              label={formatLocalDate(date, 'EEEE')}
            >
              {progress === 1 && <Check size={16} strokeWidth={3} color={colors.fasting} />}
            </ProgressRing>
            <AppText aria-hidden variant="caption" color={date === today ? 'title' : 'secondary'}>
              {formatLocalDate(date, 'EEEEE')}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
});
