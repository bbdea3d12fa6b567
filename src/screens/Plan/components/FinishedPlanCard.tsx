import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeError } from '@/api/apiError';
import { useStartPlanCycleMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { FeaturedCard } from '@/components/FeaturedCard';
import { useToast } from '@/components/ToastProvider';
import { useRecords } from '@/hooks/useRecords';
import { WorkoutTotalsRow } from '@/screens/Library/components/WorkoutTotalsRow';
import { useMember } from '@/session/hooks';
import { workoutRecords } from '@/sync/areas/workouts';
import celebrateImage from '@assets/illustrations/celebrate.webp';

import type { MemberPlan } from '../hooks/usePlan';
import { AdjustPlanSheet } from '../modals/AdjustPlanSheet';

export function FinishedPlanCard({ plan }: { plan: MemberPlan }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useMember();
  const { showToast } = useToast();
  const [startCycle] = useStartPlanCycleMutation();
  const [isStarting, setIsStarting] = useState(false);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const workouts = useRecords(workoutRecords).records.filter(({ planDayId }) =>
    plan.days.some(({ id }) => id === planDayId),
  );

  async function startNewPlan(): Promise<void> {
    setIsStarting(true);
    // The server must have her last day before it starts a new cycle.
    await outbox.flush();
    const { error } = await startCycle();
    setIsStarting(false);
    if (error) showToast({ message: describeError(error) });
  }

  return (
    <FeaturedCard
      image={celebrateImage}
      eyebrow={`${t(`plan.goals.${plan.goal}`)} · ${t(`plan.levels.${plan.level}`)}`}
      title={t('plan.complete.title')}
    >
      <WorkoutTotalsRow workouts={workouts} />
      <View>
        <Button
          variant="onPrimary"
          label={t('plan.complete.action')}
          loading={isStarting}
          onPress={() => void startNewPlan()}
        />
        <Button size="small" label={t('plan.complete.adjust')} onPress={() => setIsAdjusting(true)} />
      </View>
      <AdjustPlanSheet visible={isAdjusting} onClose={() => setIsAdjusting(false)} />
    </FeaturedCard>
  );
}
