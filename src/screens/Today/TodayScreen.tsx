import type { ReactNode } from 'react';

import { api } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { useRefresh } from '@/hooks/useRefresh';
import { CalorieCard } from '@/screens/Food/components/CalorieCard';
import { SyncNotice } from '@/screens/Status/SyncNotice';
import { TrackerCards } from '@/screens/Trackers/components/TrackerCards';
import { useAppDispatch } from '@/store/hooks';

import { PlanCard } from './components/PlanCard';
import { TodayHeader } from './components/TodayHeader';

export function TodayScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { isRefreshing, refresh } = useRefresh(() =>
    dispatch(api.util.invalidateTags(['plan', 'points', 'profile', 'billing'])),
  );
  return (
    <Screen header={<TodayHeader />} refreshing={isRefreshing} onRefresh={refresh}>
      <SyncNotice />
      <PlanCard />
      <CalorieCard />
      <TrackerCards />
    </Screen>
  );
}
