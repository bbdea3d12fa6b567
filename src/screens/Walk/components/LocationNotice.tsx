import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useServices } from '@/services/ServicesContext';

import type { LocationProblem } from '../hooks/useLocationAccess';

export function LocationNotice({ problem }: { problem: LocationProblem | null }): ReactNode {
  const { t } = useTranslation();
  const { locationTracker } = useServices();
  if (!problem) return null;
  return (
    <Notice
      variant="warning"
      icon={MapPinOff}
      title={t(`walks.access.${problem}.title`)}
      message={t(`walks.access.${problem}.message`)}
      actionLabel={t('common.openSettings')}
      onAction={() => void locationTracker.openSettings()}
    />
  );
}
