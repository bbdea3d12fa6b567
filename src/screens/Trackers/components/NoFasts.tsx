import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

export function NoFasts(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Timer}
      tone="fasting"
      title={t('trackers.fasting.emptyTitle')}
      message={t('trackers.fasting.emptyMessage')}
    />
  );
}
