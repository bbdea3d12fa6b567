import { type Entitlement, useGetEntitlementQuery } from '@/api/generated';

const NO_ENTITLEMENT: Entitlement = { premiumActive: false, expiresAt: null, ownedPackageIds: [] };

export function useEntitlement(): Entitlement {
  return useGetEntitlementQuery().data ?? NO_ENTITLEMENT;
}
