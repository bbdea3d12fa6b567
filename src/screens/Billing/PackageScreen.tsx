import type { ReactNode } from 'react';

import { useGetPackageQuery } from '@/api/generated';
import type { ScreenProps } from '@/navigation/types';

import { PackageOverview } from './components/PackageOverview';
import { PackagePlaceholder } from './components/PackagePlaceholder';

export function PackageScreen({ route }: ScreenProps<'Package'>): ReactNode {
  const { currentData: detail, error, refetch } = useGetPackageQuery(route.params);
  return detail ? (
    <PackageOverview detail={detail} />
  ) : (
    <PackagePlaceholder error={error} onRetry={refetch} />
  );
}
