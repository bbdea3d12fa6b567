import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoWalks } from './components/EmptyStates';
import { RecordListScreen } from './components/RecordListScreen';
import { WalkRow } from './components/WalkRow';
import { useWalks } from './hooks/useWalkRecords';

export function WalkHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordListScreen
      title={t('walks.history.title')}
      list={useWalks()}
      renderRow={(walk) => <WalkRow walk={walk} />}
      emptyState={<NoWalks />}
    />
  );
}
