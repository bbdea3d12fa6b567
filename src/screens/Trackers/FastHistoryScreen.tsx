import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { RecordListScreen } from '@/screens/Walk/components/RecordListScreen';

import { FastRow, NoFasts } from './components/FastRow';
import { useFastHistory } from './hooks/useFasts';

export function FastHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RecordListScreen
      title={t('trackers.fasting.historyTitle')}
      list={useFastHistory()}
      renderRow={(fast) => <FastRow fast={fast} today={today} />}
      emptyState={<NoFasts />}
    />
  );
}
