import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkoutRecord } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useServices } from '@/services/ServicesContext';
import { addLocalDays, formatDayLabel, formatLocalDate, type LocalDate } from '@/utils/dates';
import { describeEffort } from '@/utils/videos/videoText';
import { getWeekStart, sumWorkouts, type WorkoutWeek } from '@/utils/videos/workoutHistory';

interface HistoryWeekProps {
  week: WorkoutWeek;
  today: LocalDate;
}

export function HistoryWeek({ week: { id: startDate, workouts }, today }: HistoryWeekProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { apiUrl } = useServices();
  const { completedCount, minutes } = sumWorkouts(workouts);

  function formatTitle(): string {
    if (startDate === getWeekStart(today)) return t('library.history.thisWeek');
    if (startDate === getWeekStart(addLocalDays(today, -7))) return t('library.history.lastWeek');
    return t('library.history.weekOf', { date: formatLocalDate(startDate, 'd MMM') });
  }

  function describeWorkout({ completed, completedSec, kcalBurned, rating }: WorkoutRecord): string {
    const details = [
      describeEffort(completedSec, kcalBurned),
      !completed && t('library.history.endedEarly'),
      rating && t(`player.rating.${rating}`),
    ];
    return details.filter(Boolean).join(' · ');
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="section" role="heading">
          {formatTitle()}
        </AppText>
        <AppText variant="small">
          {t('library.history.weekTotal', { count: completedCount, minutes })}
        </AppText>
      </View>
      <ListCard>
        {workouts.map((workout) => (
          <ListRow
            key={workout.id}
            image={`${apiUrl}/videos/${workout.videoId}/thumbnail`}
            imageShape="wide"
            icon={Dumbbell}
            eyebrow={formatDayLabel(workout.date, today)}
            title={workout.title || t('player.workout')}
            subtitle={describeWorkout(workout)}
            chevron
            onPress={() => navigation.navigate('Workout', { videoId: workout.videoId })}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
