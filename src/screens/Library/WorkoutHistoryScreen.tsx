import Dumbbell from 'lucide-react-native/icons/dumbbell';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutRecord } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { LocalList } from '@/components/LocalList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { SyncNotice } from '@/screens/Status/SyncNotice';
import { useServices } from '@/services/ServicesContext';
import { workoutRecords } from '@/sync/areas/workouts';
import { formatDayLabel } from '@/utils/dates';
import { formatMinutes } from '@/utils/videos/videoText';
import { sortNewestFirst } from '@/utils/videos/workoutHistory';

import { HistorySummary } from './components/HistorySummary';

export function WorkoutHistoryScreen({ navigation }: ScreenProps<'WorkoutHistory'>): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const today = useToday();
  const { records, isLoading } = useRecords(workoutRecords);
  const workouts = useMemo(() => sortNewestFirst(records), [records]);

  function renderWorkout(workout: WorkoutRecord): ReactElement {
    const details = [
      formatMinutes(workout.completedSec),
      t('library.history.kcal', { kcal: workout.kcalBurned }),
      !workout.completed && t('library.history.endedEarly'),
      workout.rating && t(`player.rating.${workout.rating}`),
    ];
    return (
      <ListCard>
        <ListRow
          image={`${apiUrl}/videos/${workout.videoId}/thumbnail`}
          imageShape="wide"
          icon={Dumbbell}
          eyebrow={formatDayLabel(workout.date, today)}
          title={workout.title || t('player.workout')}
          subtitle={details.filter(Boolean).join(' · ')}
          chevron
          onPress={() => navigation.navigate('Workout', { videoId: workout.videoId })}
        />
      </ListCard>
    );
  }

  const header = workouts.length > 0 && (
    <>
      <SyncNotice />
      <HistorySummary workouts={workouts} today={today} />
    </>
  );
  const empty = (
    <EmptyState
      icon={History}
      title={t('library.history.emptyTitle')}
      message={t('library.history.emptyMessage')}
      actionLabel={t('library.browse')}
      onAction={() => navigation.popTo('Main', { screen: 'Plan', params: { section: 'library' } })}
    />
  );

  return (
    <Screen scroll={false} padded={false} header={<ScreenHeader title={t('library.history.title')} />}>
      <LocalList
        items={isLoading ? undefined : workouts}
        renderItem={renderWorkout}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
