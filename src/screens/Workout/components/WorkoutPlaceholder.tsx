import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/apiError';
import { EmptyState } from '@/components/EmptyState';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonList } from '@/components/SkeletonList';
import { useOpenLibrary } from '@/screens/Library/hooks/useOpenLibrary';

interface WorkoutPlaceholderProps {
  error: unknown;
  onRetry: () => unknown;
}

/** The loading, removed and error states of a video that is not cached. */
export function WorkoutPlaceholder({ error, onRetry }: WorkoutPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const openLibrary = useOpenLibrary();
  const isRemoved = toApiError(error).status === 404;
  return (
    <Screen header={<ScreenHeader />}>
      {isRemoved && (
        <EmptyState
          icon={CircleOff}
          title={t('player.removed.title')}
          message={t('player.removed.message')}
          actionLabel={t('library.browse')}
          onAction={openLibrary}
        />
      )}
      {Boolean(error) && !isRemoved && <QueryError error={error} onRetry={onRetry} />}
      {!error && (
        <>
          <Skeleton height={220} />
          <SkeletonList />
        </>
      )}
    </Screen>
  );
}
