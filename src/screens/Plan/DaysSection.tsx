import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonList } from '@/components/SkeletonList';
import { useRefresh } from '@/hooks/useRefresh';
import { HistoryButton } from '@/screens/Library/components/HistoryButton';
import { SyncNotice } from '@/screens/Status/SyncNotice';
import { isDayFinished } from '@/utils/planOverlay';

import { FinishedPlanCard } from './components/FinishedPlanCard';
import { PlanGrid } from './components/PlanGrid';
import { PlanTabHeader } from './components/PlanTabHeader';
import { UpcomingDayRow } from './components/UpcomingDayRow';
import { usePlan } from './hooks/usePlan';
import { AdjustPlanSheet } from './modals/AdjustPlanSheet';

const UPCOMING_DAY_COUNT = 7;

export function DaysSection(): ReactNode {
  const { t } = useTranslation();
  const { plan, error, refetch } = usePlan();
  const { isRefreshing, refresh } = useRefresh(refetch);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const upcomingDays = plan?.days.filter((day) => !isDayFinished(day)).slice(0, UPCOMING_DAY_COUNT) ?? [];
  const actions = (
    <>
      <HistoryButton />
      <Button
        size="small"
        variant="tonal"
        icon={SlidersHorizontal}
        label={t('plan.adjust.open')}
        onPress={() => setIsAdjusting(true)}
      />
    </>
  );

  return (
    <Screen
      header={<PlanTabHeader section="days" action={actions} />}
      refreshing={isRefreshing}
      onRefresh={refresh}
    >
      {!plan && Boolean(error) && <QueryError error={error} onRetry={refetch} />}
      {!plan && !error && (
        <>
          <Skeleton height={330} />
          <SkeletonList count={3} itemHeight={86} />
        </>
      )}
      {plan && (
        <>
          <SyncNotice />
          {!plan.currentDay && <FinishedPlanCard plan={plan} />}
          <PlanGrid plan={plan} />
          {plan.currentDay && <SectionHeader title={t('plan.comingUp')} />}
          {upcomingDays.map((day) => (
            <UpcomingDayRow key={day.id} day={day} />
          ))}
        </>
      )}
      <AdjustPlanSheet visible={isAdjusting} onClose={() => setIsAdjusting(false)} />
    </Screen>
  );
}
