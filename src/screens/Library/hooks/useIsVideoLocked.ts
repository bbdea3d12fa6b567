import { useListPackagesQuery } from '@/api/generated';
import { useEntitlement } from '@/hooks/useEntitlement';

import type { SavedVideo } from '../VideoDownloads';

const MAX_PAGE_SIZE = 100;

/** Judges a download from the cached entitlement, so that it also locks offline when Premium ends. */
export function useIsVideoLocked(): (video: Pick<SavedVideo, 'id' | 'premium'>) => boolean {
  const { premiumActive, ownedPackageIds } = useEntitlement();
  const { data } = useListPackagesQuery({ limit: MAX_PAGE_SIZE }, { skip: ownedPackageIds.length === 0 });
  const ownedPackages = data?.items.filter(({ id }) => ownedPackageIds.includes(id)) ?? [];
  return ({ id, premium }) =>
    premium && !premiumActive && !ownedPackages.some(({ videoIds }) => videoIds.includes(id));
}
