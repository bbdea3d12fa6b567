import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice variant="warning" icon={CloudOff} message={t('community.offline')} />;
}
