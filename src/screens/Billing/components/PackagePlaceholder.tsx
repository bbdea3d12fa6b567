import type { ReactNode } from 'react';

import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonList } from '@/components/SkeletonList';

interface PackagePlaceholderProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Fills the screen while a package is loading, or when it failed to load. */
export function PackagePlaceholder({ error, onRetry }: PackagePlaceholderProps): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      {error ? (
        <QueryError error={error} onRetry={onRetry} />
      ) : (
        <>
          <Skeleton height={200} />
          <SkeletonList />
        </>
      )}
    </Screen>
  );
}
