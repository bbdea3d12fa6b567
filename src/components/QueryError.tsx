import type { ReactNode } from 'react';

import { toApiError } from '@/api/apiError';

import { ErrorState } from './ErrorState';

interface QueryErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

/** The error or offline state of a query that has no cached data to show. */
export function QueryError({ error, onRetry }: QueryErrorProps): ReactNode {
  return <ErrorState offline={toApiError(error).code === 'offline'} onRetry={() => void onRetry()} />;
}
