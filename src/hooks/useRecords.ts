import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useMember } from '@/session/hooks';
import { useAppSelector } from '@/store/hooks';
import type { SyncRecord } from '@/store/recordsSlice';
import { listLiveRecords, selectUnsyncedRecords } from '@/sync/recordSelectors';
import { type AnyRecordType, listPartitionNames, type RecordType } from '@/sync/RecordType';
import type { DateRange } from '@/utils/dates';

export interface RecordList<Content> {
  /** In no particular order. */
  records: Content[];
  isLoading: boolean;
}

/** Returns the member's records dated within `dateRange`, or all of them, from this phone. */
export function useRecords<Content extends SyncRecord, FileField extends string>(
  type: RecordType<Content, FileField>,
  dateRange?: DateRange,
): RecordList<Omit<Content, FileField>> {
  const repository = useMember().records;
  const { from, to } = dateRange ?? {};
  const range = useMemo(() => (from && to ? { from, to } : undefined), [from, to]);
  const names = useMemo(() => range && listPartitionNames(type, range), [type, range]);
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    repository.load(type, range).catch(setLoadError);
  }, [repository, type, range]);

  const partitions = useAppSelector(({ records }) => {
    const loaded = records.partitions[type.name] ?? {};
    if (names) return names.map((name) => loaded[name]);
    return records.isTypeLoaded[type.name] ? Object.values(loaded) : [undefined];
  }, shallowEqual);

  // An unreadable partition goes to the error boundary: an empty list would look like lost data.
  if (loadError) throw loadError;
  return useMemo(
    () => ({ records: listLiveRecords(partitions, range), isLoading: partitions.includes(undefined) }),
    [partitions, range],
  );
}

/** Returns whether the record with `id` still waits to be sent. */
export function useIsRecordPending(type: AnyRecordType, id: string): boolean {
  return useAppSelector((state) =>
    selectUnsyncedRecords(state, type.name).some(
      ({ record, status }) => record.id === id && status === 'pending',
    ),
  );
}
