import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPointsQuery } from '@/api/generated';
import { Badge } from '@/components/Badge';
import type { AppState } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { planDayRecords, workoutRecords } from '@/sync/areas/workouts';
import { selectUnsyncedRecords } from '@/sync/recordSelectors';

function selectHasPendingActivity(state: AppState): boolean {
  return [workoutRecords, planDayRecords].some(({ name }) =>
    selectUnsyncedRecords(state, name).some(({ status }) => status === 'pending'),
  );
}

/** The server counts the streak, so the badge is hidden while that count may lack today. */
export function StreakBadge(): ReactNode {
  const { t } = useTranslation();
  const summary = useGetPointsQuery().data;
  const hasPendingActivity = useAppSelector(selectHasPendingActivity);
  if (!summary?.streakDays || (hasPendingActivity && !summary.isActiveToday)) return null;
  return <Badge tone="points" icon={Flame} label={t('plan.streak', { count: summary.streakDays })} />;
}
