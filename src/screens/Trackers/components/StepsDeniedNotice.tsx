import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useServices } from '@/services/ServicesContext';

import { useStepStatus } from '../hooks/useSteps';

/** Shows when the health store has no steps and she has refused the pedometer. */
export function StepsDeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const { pedometer } = useServices();
  if (useStepStatus() !== 'denied') return null;
  return (
    <Notice
      variant="warning"
      icon={Footprints}
      message={t('trackers.steps.denied')}
      actionLabel={t('common.openSettings')}
      onAction={pedometer.openSettings}
    />
  );
}
