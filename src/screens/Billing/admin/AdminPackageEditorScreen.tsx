import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { api, type PackageDetail } from '@/api/generated';
import type { ScreenProps } from '@/navigation/types';

import { PackageEditor } from './PackageEditor';
import { PackagePlaceholder } from '../components/PackagePlaceholder';

export function AdminPackageEditorScreen({ route }: ScreenProps<'AdminPackageEditor'>): ReactNode {
  const { packageId } = route.params;
  const [fetchPackage, { error }] = api.endpoints.getPackage.useLazyQuery();
  const [detail, setDetail] = useState<PackageDetail>();

  // The form starts from a fresh response, because saving a cached one would undo later edits.
  const loadDetail = useCallback((): void => {
    if (packageId)
      void fetchPackage({ packageId }).then((result) => result.isSuccess && setDetail(result.data));
  }, [fetchPackage, packageId]);
  useEffect(loadDetail, [loadDetail]);

  if (packageId && !detail) return <PackagePlaceholder error={error} onRetry={loadDetail} />;
  return <PackageEditor detail={detail} />;
}
