import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutRecord } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { WeekSection } from '@/components/WeekSection';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useServices } from '@/services/ServicesContext';
import { formatDayLabel, type LocalDate } from '@/utils/dates';
import { describeEffort } from '@/utils/videos/videoText';
import { sumWorkouts } from '@/utils/videos/workoutHistory';
import type { Week } from '@/utils/weeks';

interface HistoryWeekProps {
  week: Week<WorkoutRecord>;
  today: LocalDate;
}

export function HistoryWeek({ week: { id, items: workouts }, today }: HistoryWeekProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { apiUrl } = useServices();
  const { completedCount, minutes } = sumWorkouts(workouts);

  function describeWorkout({ completed, completedSec, kcalBurned, rating }: WorkoutRecord): string {
    const details = [
      describeEffort(completedSec, kcalBurned),
      !completed && t('library.history.endedEarly'),
      rating && t(`player.rating.${rating}`),
    ];
    return details.filter(Boolean).join(' · ');
  }

  return (
    <WeekSection monday={id} total={t('library.history.weekTotal', { count: completedCount, minutes })}>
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
    </WeekSection>
  );
}
