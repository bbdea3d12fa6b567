import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';
import { hasRequestedHealthAccess } from '@/trackers/healthAccess';
import { getStepCounter } from '@/trackers/StepCounter';

import { StepsDeniedNotice } from './StepsDeniedNotice';
import { useHealthPermission } from '../hooks/usePermissions';
import { useStepStatus } from '../hooks/useSteps';

/** Offers the next way to get steps: the health store, its settings, or the phone's pedometer. */
export function StepSourceNotice(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { healthStore, pedometer, crashReporter } = member.services;
  const healthPermission = useHealthPermission();
  const [hasRequested] = useStoredValue(hasRequestedHealthAccess);
  const status = useStepStatus();
  if (status === 'loading' || status === 'healthStore') return null;
  const store = t(`trackers.health.${healthStore.name}`);

  async function enablePedometer(): Promise<void> {
    await pedometer.requestAccess();
    await getStepCounter(member).refresh();
  }

  return (
    <>
      <StepsDeniedNotice />
      {hasRequested ? (
        <Notice
          variant={status === 'granted' ? 'info' : 'warning'}
          icon={HeartPulse}
          message={t('trackers.steps.noStoreData', { store })}
          actionLabel={t('trackers.health.open', { store })}
          onAction={() => void healthStore.openSettings().catch(crashReporter.reportError)}
        />
      ) : (
        <Notice
          icon={HeartPulse}
          title={status === 'granted' ? undefined : t('trackers.steps.setUpTitle')}
          message={t('trackers.steps.setUpMessage', { store })}
          actionLabel={t('trackers.health.connect', { store })}
          onAction={healthPermission.request}
        />
      )}
      {status === 'undetermined' && (
        <Button
          label={t('trackers.steps.usePhone')}
          variant="secondary"
          onPress={() => void enablePedometer().catch(crashReporter.reportError)}
        />
      )}
    </>
  );
}
