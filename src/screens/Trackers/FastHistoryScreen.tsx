import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';

import { FastRow } from './components/FastRow';
import { NoFasts } from './components/NoFasts';
import { RecordListScreen } from './components/RecordListScreen';
import { useFasts } from './hooks/useFasts';

export function FastHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { records, isLoading } = useFasts();
  return (
    <RecordListScreen
      title={t('trackers.fasting.historyTitle')}
      list={{ records: records.filter(({ state }) => state !== 'active'), isLoading }}
      renderRow={(fast) => <FastRow fast={fast} today={today} />}
      emptyState={<NoFasts />}
    />
  );
}
