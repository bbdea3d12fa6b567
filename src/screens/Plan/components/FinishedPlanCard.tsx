import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { useStartPlanCycleMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { FeaturedCard } from '@/components/FeaturedCard';
import { useToast } from '@/components/ToastProvider';
import { useMember } from '@/session/hooks';
import celebrateImage from '@assets/illustrations/celebrate.webp';

export function FinishedPlanCard(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useMember();
  const { showToast } = useToast();
  const [startCycle, { isLoading }] = useStartPlanCycleMutation();

  async function startNewPlan(): Promise<void> {
    // The server must have her last day before it starts a new cycle.
    await outbox.flush();
    const { error } = await startCycle();
    if (error) showToast({ message: describeError(error) });
  }

  return (
    <FeaturedCard
      image={celebrateImage}
      title={t('plan.complete.title')}
      description={t('plan.complete.message')}
    >
      <Button
        variant="onPrimary"
        label={t('plan.complete.action')}
        loading={isLoading}
        onPress={() => void startNewPlan()}
      />
    </FeaturedCard>
  );
}
