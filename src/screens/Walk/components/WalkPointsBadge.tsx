import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPointsQuery, useListLedgerEntriesQuery } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { useIsRecordPending } from '@/hooks/useRecords';
import { type WalkListItem, walkRecords } from '@/sync/areas/walks';

/** The points that the server awarded for `walk`, or those expected while it waits to sync. */
export function WalkPointsBadge({ walk }: { walk: WalkListItem }): ReactNode {
  const { t } = useTranslation();
  const isPending = useIsRecordPending(walkRecords, walk.id);
  const rules = useGetPointsQuery().data?.rules;
  const ledger = useListLedgerEntriesQuery({ refId: walk.id }).currentData;

  const entry = ledger?.items.find(({ refId }) => refId === walk.id);
  if (entry) return <Badge tone="points" label={t('walks.summary.points', { points: entry.delta })} />;
  if (!isPending || !rules || walk.distanceM < rules.minWalkDistanceM) return null;
  return <Badge label={t('walks.summary.pendingPoints', { points: rules.walkPoints })} />;
}
