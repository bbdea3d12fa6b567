import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import { SkeletonList } from '@/components/SkeletonList';

import type { FoodSearch } from '../hooks/useFoodSearch';

interface SearchStatusProps {
  search: FoodSearch;
  onQuickEntry: () => void;
}

/** What follows the search results: the state of the search, and quick entry as the way out. */
export function SearchStatus({ search, onQuickEntry }: SearchStatusProps): ReactNode {
  const { t } = useTranslation();
  const { status, ownMatches, tableMatches, retry } = search;

  if (status === 'loading' && tableMatches.length === 0) return <SkeletonList itemHeight={52} />;
  if (status === 'ready' && ownMatches.length + tableMatches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('food.picker.noMatchesTitle')}
        message={t('food.picker.noMatchesMessage')}
        actionLabel={t('food.picker.quickEntry')}
        actionIcon={Zap}
        onAction={onQuickEntry}
      />
    );
  }
  return (
    <>
      {status === 'offline' && (
        <Notice variant="warning" icon={CloudOff} message={t('food.picker.offline')} />
      )}
      {status === 'failed' && <ErrorState title={t('food.picker.failed')} onRetry={retry} />}
      <Button label={t('food.picker.quickEntry')} icon={Zap} variant="tonal" onPress={onQuickEntry} />
    </>
  );
}
