import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PointsSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

interface StreakCardProps {
  summary: PointsSummary;
}

/** Returns the days done toward the next bonus. A week that was completed today still shows as full. */
function countDaysTowardBonus({ streakDays, isActiveToday, rules }: PointsSummary): number {
  const dayCount = streakDays % rules.streakLengthDays;
  return dayCount === 0 && isActiveToday ? rules.streakLengthDays : dayCount;
}

export function StreakCard({ summary }: StreakCardProps): ReactNode {
  const { t } = useTranslation();
  const { streakLengthDays, streakPoints: points } = summary.rules;
  const doneCount = countDaysTowardBonus(summary);
  const remainingCount = streakLengthDays - doneCount;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={Flame}
        tone="points"
        title={
          summary.streakDays > 0
            ? t('billing.streak.title', { count: summary.streakDays })
            : t('billing.streak.start')
        }
        subtitle={
          remainingCount > 0
            ? t('billing.streak.remaining', { count: remainingCount, points })
            : t('billing.streak.earned', { points })
        }
      />
      <View
        accessible
        role="img"
        aria-label={t('billing.streak.progress', { doneCount, streakLengthDays })}
        style={styles.days}
      >
        {Array.from({ length: streakLengthDays }, (_, index) => (
          <View key={index} style={[styles.day, index < doneCount && styles.doneDay]}>
            <DayMark
              dayNumber={index + 1}
              isDone={index < doneCount}
              isBonusDay={index === streakLengthDays - 1}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

interface DayMarkProps {
  dayNumber: number;
  isDone: boolean;
  isBonusDay: boolean;
}

function DayMark({ dayNumber, isDone, isBonusDay }: DayMarkProps): ReactNode {
  if (isDone) return <Check size={18} strokeWidth={3} color={colors.points} />;
  if (isBonusDay) return <Gift size={18} color={colors.points} />;
  return (
    <AppText variant="smallStrong" color="body" maxFontSizeMultiplier={1.4}>
      {dayNumber}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.muted,
  },
  doneDay: { borderWidth: 2, borderColor: colors.carbs, backgroundColor: colors.pointsTint },
});
