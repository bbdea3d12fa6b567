import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryError } from '@/components/QueryError';
import { SkeletonList } from '@/components/SkeletonList';

interface LedgerPlaceholderProps {
  query: { data?: unknown; error?: unknown; refetch: () => unknown };
}

/** Shows in place of the ledger while it is loading, has failed or is empty. */
export function LedgerPlaceholder({ query }: LedgerPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <EmptyState
        icon={Star}
        tone="points"
        title={t('billing.history.emptyTitle')}
        message={t('billing.history.emptyMessage')}
      />
    );
  }
  return query.error ? (
    <QueryError error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonList count={3} itemHeight={56} />
  );
}
