import type { Entitlement } from '@/api/generated';

export type PackageAccess = 'owned' | 'included' | 'locked';

export function getPackageAccess(
  { premiumActive, ownedPackageIds }: Entitlement,
  packageId: string,
): PackageAccess {
  if (ownedPackageIds.includes(packageId)) return 'owned';
  return premiumActive ? 'included' : 'locked';
}
