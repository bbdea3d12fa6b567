import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/api/apiError';
import { useGetPointsQuery } from '@/api/generated';
import { useListActiveDaysQuery } from '@/api/points';
import { AppText } from '@/components/AppText';
import { ChartCard } from '@/components/ChartCard';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { type DateRange, formatLocalDate, listLocalDates, type LocalDate } from '@/utils/dates';
import { getCalendarWeek } from '@/utils/trackers/workoutWeeks';

import { STREAK_COLUMN_WIDTH, StreakWeekRow } from './StreakWeekRow';

/** The active days of `weeks`, as the server counts them for points. */
export function StreakCalendarCard({ weeks, today }: { weeks: DateRange[]; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const streakDays = useGetPointsQuery().data?.streakDays;
  const { data, error, refetch } = useListActiveDaysQuery({ since: weeks[0]?.from ?? today });
  const streakDaysByDate = new Map(data?.items.map((day) => [day.date, day.streakDays]));
  // Weeks before her first active day are left out, so that a new member does not face an empty grid.
  const firstActiveDate = data?.items[0]?.date ?? today;
  const shownWeeks = weeks.filter(({ to }) => to >= firstActiveDate || to >= today);
  const headerProps = { variant: 'caption', maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE } as const;

  return (
    <ChartCard
      title={streakDays ? t('trackers.streak.current', { count: streakDays }) : t('trackers.streak.title')}
      subtitle={
        data && t('trackers.streak.since', { date: formatLocalDate(shownWeeks[0]?.from ?? today, 'd MMMM') })
      }
    >
      {data && (
        <View style={styles.calendar}>
          <View aria-hidden style={styles.header}>
            {listLocalDates(getCalendarWeek(today)).map((date) => (
              <AppText key={date} align="center" style={styles.weekday} {...headerProps}>
                {formatLocalDate(date, 'EEEEE')}
              </AppText>
            ))}
            <AppText align="right" style={styles.streak} {...headerProps}>
              {t('trackers.streak.column')}
            </AppText>
          </View>
          {shownWeeks.map((week) => (
            <StreakWeekRow key={week.from} week={week} today={today} streakDaysByDate={streakDaysByDate} />
          ))}
        </View>
      )}
      {data && <AppText variant="caption">{t('trackers.streak.rule')}</AppText>}
      {!data && !error && <Skeleton height={220} />}
      {!data && error && (
        <Notice
          variant="warning"
          message={describeError(error, { offline: t('trackers.streak.offline') })}
          actionLabel={t('common.retry')}
          onAction={() => void refetch()}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xs },
  header: { flexDirection: 'row' },
  weekday: { flex: 1 },
  streak: { width: STREAK_COLUMN_WIDTH },
});
