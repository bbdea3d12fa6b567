import { useTranslation } from 'react-i18next';

import type { PlanDay } from '@/api/generated';
import { useToast } from '@/components/ToastProvider';
import { useSave } from '@/hooks/useSave';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { planDayRecords } from '@/sync/areas/workouts';
import { toLocalDate } from '@/utils/dates';

import type { MemberPlanDay } from './usePlan';

export interface PlanActions {
  openDay: (day: MemberPlanDay) => void;
  /** Resolves to whether it was saved, as does `skipDay`. */
  finishRestDay: (day: PlanDay) => Promise<boolean>;
  skipDay: (day: PlanDay) => Promise<boolean>;
}

export function usePlanActions(): PlanActions {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { records, services } = useMember();
  const { showToast } = useToast();
  const save = useSave();

  async function finishDay({ id, dayIndex }: PlanDay, state: 'done' | 'skipped'): Promise<boolean> {
    const isSaved = await save(
      records.save(planDayRecords, { id, state, date: toLocalDate(services.clock.now()) }),
    );
    if (isSaved) showToast({ message: t(`plan.finished.${state}`, { day: dayIndex }) });
    return isSaved;
  }

  return {
    openDay(day) {
      if (day.needsPremium) navigation.navigate('Paywall');
      else if (day.video) navigation.navigate('Workout', { videoId: day.video.id, planDayId: day.id });
      else navigation.navigate('RestDay', { planDayId: day.id });
    },
    async finishRestDay(day) {
      const isSaved = await finishDay(day, 'done');
      if (isSaved) services.haptics.play('success');
      return isSaved;
    },
    skipDay: (day) => finishDay(day, 'skipped'),
  };
}
