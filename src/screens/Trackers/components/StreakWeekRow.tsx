import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { type DateRange, formatLocalDate, listLocalDates, type LocalDate } from '@/utils/dates';

export const STREAK_COLUMN_WIDTH = 52;
const CELL_HEIGHT = 30;

interface StreakWeekRowProps {
  week: DateRange;
  today: LocalDate;
  /** The streak's length on each active date. */
  streakDaysByDate: Map<LocalDate, number>;
}

/** One calendar week, with its consecutive active days joined, and the longest that her streak got in it. */
export function StreakWeekRow({ week, today, streakDaysByDate }: StreakWeekRowProps): ReactNode {
  const { t } = useTranslation();
  const dates = listLocalDates(week);
  const streaks = dates.map((date) => streakDaysByDate.get(date) ?? 0);
  const longestStreak = Math.max(...streaks);

  return (
    <View
      accessible
      role="img"
      aria-label={t('trackers.streak.week', {
        date: formatLocalDate(week.from, 'd MMMM'),
        count: longestStreak,
      })}
      style={styles.row}
    >
      {dates.map((date, index) => (
        <View
          key={date}
          style={[
            styles.cell,
            Boolean(streaks[index]) && styles.active,
            !streaks[index - 1] && styles.runStart,
            !streaks[index + 1] && styles.runEnd,
          ]}
        >
          <View style={[styles.day, date === today && styles.today]}>
            <AppText
              variant={streaks[index] || date === today ? 'smallStrong' : 'caption'}
              color={streaks[index] ? 'warningText' : undefined}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {formatLocalDate(date, 'd')}
            </AppText>
          </View>
        </View>
      ))}
      <View style={styles.streak}>
        {longestStreak > 0 && <Flame size={14} color={colors.points} fill={colors.carbs} />}
        <AppText
          variant={longestStreak > 0 ? 'smallStrong' : 'caption'}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {longestStreak || '–'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  active: { backgroundColor: colors.pointsTint },
  runStart: { borderTopLeftRadius: radii.full, borderBottomLeftRadius: radii.full },
  runEnd: { borderTopRightRadius: radii.full, borderBottomRightRadius: radii.full },
  day: { width: CELL_HEIGHT, height: CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 2, borderColor: colors.carbs, borderRadius: radii.full },
  streak: {
    width: STREAK_COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
