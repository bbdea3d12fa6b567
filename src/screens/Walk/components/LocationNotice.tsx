import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/Notice';

import type { LocationProblem } from '../hooks/useLocationAccess';

export function LocationNotice({ problem }: { problem: LocationProblem | null }): ReactNode {
  const { t } = useTranslation();
  if (!problem) return null;
  return (
    <Notice
      variant="warning"
      icon={MapPinOff}
      title={t(`walks.access.${problem}.title`)}
      message={t(`walks.access.${problem}.message`)}
      actionLabel={t('common.openSettings')}
      onAction={() => void Linking.openSettings()}
    />
  );
}
