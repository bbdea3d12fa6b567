import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  offline?: boolean;
}

export function ErrorState({ onRetry, title, message, offline = false }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={offline ? CloudOff : CircleAlert}
      tone="warning"
      title={title ?? t(offline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={message ?? t(offline ? 'common.offlineMessage' : 'common.errorMessage')}
      actionLabel={t('common.retry')}
      actionIcon={RotateCw}
      onAction={() => onRetry()}
    />
  );
}
