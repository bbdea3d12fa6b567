import History from 'lucide-react-native/icons/history';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FeaturedCard } from '@/components/FeaturedCard';
import { LocalList } from '@/components/LocalList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { SyncNotice } from '@/screens/Status/SyncNotice';
import { workoutRecords } from '@/sync/areas/workouts';
import { groupWorkoutsByWeek } from '@/utils/videos/workoutHistory';

import { HistoryWeek } from './components/HistoryWeek';
import { WeekMinutesCard } from './components/WeekMinutesCard';
import { WorkoutTotalsRow } from './components/WorkoutTotalsRow';
import { useOpenLibrary } from './hooks/useOpenLibrary';

export function WorkoutHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const openLibrary = useOpenLibrary();
  const { records: workouts, isLoading } = useRecords(workoutRecords);
  const weeks = useMemo(() => groupWorkoutsByWeek(workouts), [workouts]);

  const header = workouts.length > 0 && (
    <>
      <SyncNotice />
      <FeaturedCard title={t('library.history.allTime')}>
        <WorkoutTotalsRow workouts={workouts} />
      </FeaturedCard>
      <WeekMinutesCard workouts={workouts} />
    </>
  );
  const empty = (
    <EmptyState
      icon={History}
      title={t('library.history.emptyTitle')}
      message={t('library.history.emptyMessage')}
      actionLabel={t('library.browse')}
      onAction={openLibrary}
    />
  );

  return (
    <Screen scroll={false} padded={false} header={<ScreenHeader title={t('library.history.title')} />}>
      <LocalList
        items={isLoading ? undefined : weeks}
        renderItem={(week) => <HistoryWeek week={week} today={today} />}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
