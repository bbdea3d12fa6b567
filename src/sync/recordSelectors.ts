import type { AppState } from '@/store/createStore';
import type { Partition, StoredRecord, SyncRecord } from '@/store/recordsSlice';
import type { DateRange } from '@/utils/dates';

/** Returns the records of `partitions` that are not deleted and, with `range`, are dated within it. */
export function listLiveRecords<Content>(
  partitions: (Partition | undefined)[],
  range?: DateRange,
): Content[] {
  const isInRange = ({ date = '' }: SyncRecord & { date?: string }): boolean =>
    !range || (date >= range.from && date <= range.to);
  return partitions
    .flatMap((partition) => Object.values(partition ?? {}))
    .map(({ record }) => record)
    .filter((record) => !record.isDeleted && isInRange(record)) as Content[];
}

export function selectUnsyncedRecords(state: AppState, typeName: string): StoredRecord[] {
  return Object.values(state.records.unsynced[typeName] ?? {}).flat();
}

/** Counts the jobs, and the records of `typeNames`, that wait to be sent, or that the server refused. */
export function selectUnsyncedCount(
  state: AppState,
  status: 'pending' | 'rejected',
  typeNames = Object.keys(state.records.unsynced),
): number {
  const records = typeNames.flatMap((typeName) => selectUnsyncedRecords(state, typeName));
  const jobs = state.outbox.jobs.filter((job) => (job.rejection ? 'rejected' : 'pending') === status);
  return records.filter((stored) => stored.status === status).length + jobs.length;
}
