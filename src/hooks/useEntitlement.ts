import { useCallback, useMemo } from 'react';

import { type Entitlement, useGetEntitlementQuery } from '@/api/generated';

import { useClockValue } from './useClock';

const NO_ENTITLEMENT: Entitlement = { premiumActive: false, expiresAt: null, ownedPackageIds: [] };
const EXPIRY_CHECK_INTERVAL_MS = 30_000;

/** Returns her entitlement. The cached one works offline, and its Premium lapses at `expiresAt`. */
export function useEntitlement(): Entitlement {
  const entitlement = useGetEntitlementQuery().data ?? NO_ENTITLEMENT;
  const { expiresAt } = entitlement;
  const selectPassedExpiry = useCallback(
    (now: Date) => (expiresAt !== null && new Date(expiresAt) <= now ? expiresAt : undefined),
    [expiresAt],
  );
  // Comparing the instants ignores a result that was computed for the period before a renewal.
  const hasExpired = useClockValue(selectPassedExpiry, EXPIRY_CHECK_INTERVAL_MS) === expiresAt;
  return useMemo(
    () => (hasExpired ? { ...entitlement, premiumActive: false } : entitlement),
    [entitlement, hasExpired],
  );
}
