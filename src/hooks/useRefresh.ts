import { useState } from 'react';

import { useMember } from '@/session/hooks';

export interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Drives pull to refresh: flushes the outbox and runs each of `refetches`. */
export function useRefresh(...refetches: (() => unknown)[]): Refresh {
  const { outbox } = useMember();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void Promise.all([outbox.flush(), ...refetches.map((refetch) => refetch())]).finally(() =>
      setIsRefreshing(false),
    );
  };
  return { isRefreshing, refresh };
}
