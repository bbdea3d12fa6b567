import { useEffect, useMemo, useState } from 'react';

import type { RouteRecord, WalkRecord } from '@/api/generated';
import { type RecordList, useRecords } from '@/hooks/useRecords';
import { useMember } from '@/session/hooks';
import { routeRecords, type WalkListItem, walkRecords } from '@/sync/areas/walks';

const getSortKey = (walk: WalkListItem): string => walk.startedAt ?? walk.date;

/** Newest first. */
export function useWalks(): RecordList<WalkListItem> {
  const { records, isLoading } = useRecords(walkRecords);
  const sorted = useMemo(
    () => [...records].sort((a, b) => getSortKey(b).localeCompare(getSortKey(a))),
    [records],
  );
  return { records: sorted, isLoading };
}

/** Most recently edited first. */
export function useRoutes(): RecordList<RouteRecord> {
  const { records, isLoading } = useRecords(routeRecords);
  const sorted = useMemo(
    () => [...records].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
    [records],
  );
  return { records: sorted, isLoading };
}

/** Reads a walk with its track: undefined while loading, and null when it is missing or `walkId` is not given. */
export function useWalk(walkId: string | undefined): WalkRecord | null | undefined {
  const { records, services } = useMember();
  const [result, setResult] = useState<{ walkId: string; walk: WalkRecord | null }>();

  useEffect(() => {
    if (!walkId) return;
    void records
      .get(walkRecords, walkId)
      .catch(services.crashReporter.reportError)
      .then((walk) => setResult({ walkId, walk: walk ?? null }));
  }, [records, services, walkId]);

  if (!walkId) return null;
  // A recycled list row still holds the previous row's walk.
  return result?.walkId === walkId ? result.walk : undefined;
}
