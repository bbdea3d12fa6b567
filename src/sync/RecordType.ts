import type { ApiTag } from '@/api/tags';
import type { SyncRecord } from '@/store/recordsSlice';
import { type DateRange, listLocalDates } from '@/utils/dates';

/** Describes one kind of synced record. `Content` is its generated API type. */
export interface RecordType<Content extends SyncRecord = SyncRecord, FileField extends string = never> {
  /** The `{type}` of `/sync/{type}`. */
  name: string;
  /** `date` for many records a day, `month` for a few, `id` for records without a `date` field. */
  partitionBy: 'date' | 'month' | 'id';
  /** A large field that is kept in a file. Only `RecordRepository.get` returns it. */
  fileField?: FileField;
  /** The phone records it without her input, so it is not counted among her entries that wait to sync. */
  isAutomatic?: boolean;
  /** Queries to refetch after records of this type are pushed or pulled. */
  invalidatedTags?: ApiTag[];
  /** Names a record for the member when the server refuses it. */
  describe(record: Omit<Content, FileField>): string;
}

export type AnyRecordType = RecordType<SyncRecord, string>;

/** A record as screens write it: the repository adds the sync fields. */
export type RecordInput<Content> = Omit<Content, 'updatedAt' | 'isDeleted'>;

export function getPartitionName(type: AnyRecordType, record: { id: string; date?: string }): string {
  if (type.partitionBy === 'id') return record.id.slice(0, 1);
  if (!record.date) throw new Error(`A ${type.name} record needs a date to select its partition`);
  return type.partitionBy === 'date' ? record.date : record.date.slice(0, 7);
}

export function listPartitionNames(type: AnyRecordType, range: DateRange): string[] {
  if (type.partitionBy === 'id')
    throw new Error(`${type.name} records have no date, so range must be omitted`);
  return [...new Set(listLocalDates(range).map((date) => getPartitionName(type, { id: '', date })))];
}
