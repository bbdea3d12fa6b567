import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useToday } from '@/hooks/useClock';

import { RecordListScreen } from './components/RecordListScreen';
import { WeightRow } from './components/WeightRow';
import { useWeights } from './hooks/useWeights';

export function WeightHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const weights = useWeights();
  return (
    <RecordListScreen
      title={t('trackers.weight.history')}
      list={weights}
      renderRow={(entry) => <WeightRow entry={entry} entries={weights.records} today={today} />}
      emptyState={
        <EmptyState
          icon={Weight}
          title={t('trackers.weight.historyEmptyTitle')}
          message={t('trackers.weight.emptyMessage')}
        />
      }
    />
  );
}
