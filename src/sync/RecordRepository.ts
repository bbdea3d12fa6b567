import { Mutex } from 'async-mutex';
import { Subject } from 'rxjs';

import type { ApiError } from '@/api/apiError';
import type { Clock } from '@/services/Clock';
import type { FileStorage } from '@/services/FileStorage';
import type { StoredRecord, SyncRecord } from '@/store/recordsSlice';
import type { DateRange, LocalDate } from '@/utils/dates';

import type { PartitionStore, RecordChange } from './PartitionStore';
import { listLiveRecords } from './recordSelectors';
import {
  type AnyRecordType,
  getPartitionName,
  listPartitionNames,
  type RecordInput,
  type RecordType,
} from './RecordType';

const toFilePath = (type: AnyRecordType, id: string): string => `records/${type.name}/${id}.json`;

/** A change made on this phone. */
export interface RecordEdit {
  typeName: string;
  id: string;
  /** For a removal, the date that the record had. */
  date?: LocalDate;
  isNew: boolean;
}

/** A member's records on this phone. Every write is on disk before its promise resolves. */
export class RecordRepository {
  /** Emits each change made on this phone, once it is on disk. */
  readonly edited$ = new Subject<RecordEdit>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly partitions: PartitionStore,
    private readonly files: FileStorage,
    private readonly clock: Clock,
  ) {}

  /** Loads the records dated within `range`, or all of them, into the store. */
  load(type: AnyRecordType, range?: DateRange): Promise<void> {
    return this.mutex.runExclusive(() =>
      range
        ? this.partitions.load(type.name, listPartitionNames(type, range))
        : this.partitions.loadAll(type.name),
    );
  }

  async list<Content extends SyncRecord, FileField extends string>(
    type: RecordType<Content, FileField>,
    range?: DateRange,
  ): Promise<Omit<Content, FileField>[]> {
    await this.load(type, range);
    const loaded = this.partitions.getLoaded(type.name);
    return listLiveRecords(
      range ? listPartitionNames(type, range).map((name) => loaded[name]) : Object.values(loaded),
      range,
    );
  }

  /** Returns the whole record, its file field included. */
  get<Content extends SyncRecord>(
    type: RecordType<Content, string>,
    id: string,
  ): Promise<Content | undefined> {
    return this.mutex.runExclusive(async () => {
      const stored = await this.findAnywhere(type, id);
      return stored && !stored.record.isDeleted
        ? ((await this.readWhole(type, stored.record)) as Content)
        : undefined;
    });
  }

  /** Creates or replaces records. Saving a removed record again undoes its removal. */
  save<Content extends SyncRecord>(
    type: RecordType<Content, string>,
    ...inputs: RecordInput<NoInfer<Content>>[]
  ): Promise<void> {
    const contents = inputs as unknown as SyncRecord[];
    return this.mutex.runExclusive(async () => {
      await this.loadDestinations(type, contents);
      await this.commitEdits(
        type,
        contents.map((content) => ({ ...content, isDeleted: false })),
      );
    });
  }

  /** Changes fields of an existing record. Does nothing when the record was removed. */
  update<Content extends SyncRecord>(
    type: RecordType<Content, string>,
    id: string,
    changes: Partial<RecordInput<NoInfer<Content>>>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const stored = await this.findAnywhere(type, id);
      if (!stored || stored.record.isDeleted) return;
      const record = { ...(await this.readWhole(type, stored.record)), ...changes };
      await this.loadDestinations(type, [record]);
      await this.commitEdits(type, [record]);
    });
  }

  remove(type: AnyRecordType, id: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (await this.findAnywhere(type, id)) await this.commitEdits(type, [{ id, isDeleted: true }]);
    });
  }

  /** Returns the current revision of a record, as the server takes it. */
  readForPush(type: AnyRecordType, id: string): Promise<SyncRecord | undefined> {
    return this.mutex.runExclusive(() => {
      const stored = this.partitions.find(type.name, id);
      return stored && this.readWhole(type, stored.record);
    });
  }

  /** Marks the pushed revisions as synced, adopting the server's `winners`. Later edits stay pending. */
  acknowledge(type: AnyRecordType, pushedRecords: SyncRecord[], winners: SyncRecord[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.loadDestinations(type, winners);
      const winnerById = new Map(winners.map((winner) => [winner.id, winner]));
      const ids = pushedRecords.filter((record) => this.isCurrent(type, record)).map(({ id }) => id);
      await this.commitStatus(
        type,
        ids.filter((id) => !winnerById.has(id)),
        { status: 'synced' },
      );
      await this.commit(
        type,
        ids.flatMap((id) => winnerById.get(id) ?? []).map((record) => ({ record, status: 'synced' })),
      );
    });
  }

  /** Sets the pushed revision aside, so that it no longer blocks the queue. */
  reject(type: AnyRecordType, record: SyncRecord, rejection: ApiError): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isCurrent(type, record))
        await this.commitStatus(type, [record.id], { status: 'rejected', rejection });
    });
  }

  /** Stores pulled records, except where this phone has an unsynced edit that is not older. */
  mergeRemote(type: AnyRecordType, remoteRecords: SyncRecord[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.loadDestinations(type, remoteRecords);
      // A deleted or re-dated record can be in any partition.
      if (remoteRecords.some(({ id }) => !this.partitions.find(type.name, id)))
        await this.partitions.loadAll(type.name);
      const records = remoteRecords.filter((remote) => {
        const local = this.partitions.find(type.name, remote.id);
        return (
          !local ||
          local.status === 'synced' ||
          Date.parse(remote.updatedAt) > Date.parse(local.record.updatedAt)
        );
      });
      await this.commit(
        type,
        records.map((record) => ({ record, status: 'synced' })),
      );
    });
  }

  /** Queues every record again, unchanged. */
  markAllPending(type: AnyRecordType): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.partitions.loadAll(type.name);
      const ids = Object.values(this.partitions.getLoaded(type.name)).flatMap(Object.keys);
      await this.commitStatus(type, ids, { status: 'pending' });
    });
  }

  /** Removes a record from this phone only, without a tombstone. */
  discard(type: AnyRecordType, id: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.partitions.commit(type, [{ id, stored: null }]);
      if (type.fileField) await this.files.remove(toFilePath(type, id));
    });
  }

  private isCurrent(type: AnyRecordType, { id, updatedAt }: SyncRecord): boolean {
    return this.partitions.find(type.name, id)?.record.updatedAt === updatedAt;
  }

  private async findAnywhere(type: AnyRecordType, id: string): Promise<StoredRecord | undefined> {
    if (!this.partitions.find(type.name, id)) await this.partitions.loadAll(type.name);
    return this.partitions.find(type.name, id);
  }

  private loadDestinations(type: AnyRecordType, records: SyncRecord[]): Promise<void> {
    const liveRecords = records.filter((record) => !record.isDeleted);
    return this.partitions.load(
      type.name,
      liveRecords.map((record) => getPartitionName(type, record)),
    );
  }

  private async commitEdits(type: AnyRecordType, edits: Omit<SyncRecord, 'updatedAt'>[]): Promise<void> {
    const nowMs = this.clock.now().getTime();
    const events = edits.map((edit): RecordEdit => {
      const previous = this.partitions.find(type.name, edit.id)?.record;
      const { date }: { id: string; date?: LocalDate } = { ...previous, ...edit };
      return { typeName: type.name, id: edit.id, date, isNew: !previous };
    });
    await this.commit(
      type,
      edits.map((edit) => {
        // An edit must outrank the revision it replaces, even one stamped by a clock that runs fast.
        const previous = this.partitions.find(type.name, edit.id)?.record;
        const updatedAtMs = previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs;
        return { record: { ...edit, updatedAt: new Date(updatedAtMs).toISOString() }, status: 'pending' };
      }),
    );
    for (const event of events) this.edited$.next(event);
  }

  /** Changes the status of loaded records, and leaves their content and their files as they are. */
  private commitStatus(
    type: AnyRecordType,
    ids: string[],
    status: Omit<StoredRecord, 'record'>,
  ): Promise<void> {
    const storedRecords = ids.flatMap((id) => this.partitions.find(type.name, id) ?? []);
    return this.partitions.commit(
      type,
      storedRecords.map(({ record }) => ({ id: record.id, stored: { record, ...status } })),
    );
  }

  /** Writes whole records: each file field to its file, then the other fields to their partitions. */
  private async commit(type: AnyRecordType, storedRecords: StoredRecord[]): Promise<void> {
    const changes: RecordChange[] = [];
    for (const stored of storedRecords) {
      changes.push({
        id: stored.record.id,
        stored: { ...stored, record: await this.detachFileField(type, stored.record) },
      });
    }
    await this.partitions.commit(type, changes);
    if (!type.fileField) return;
    for (const { record } of storedRecords) {
      if (record.isDeleted) await this.files.remove(toFilePath(type, record.id));
    }
  }

  private async detachFileField(type: AnyRecordType, record: SyncRecord): Promise<SyncRecord> {
    if (!type.fileField || record.isDeleted) return record;
    const { [type.fileField]: fileValue, ...otherFields } = record as SyncRecord & Record<string, unknown>;
    await this.files.writeText(toFilePath(type, record.id), JSON.stringify(fileValue));
    return otherFields as unknown as SyncRecord;
  }

  private async readWhole(type: AnyRecordType, record: SyncRecord): Promise<SyncRecord> {
    if (!type.fileField || record.isDeleted) return record;
    const text = await this.files.readText(toFilePath(type, record.id));
    if (text === null) throw new Error(`The ${type.fileField} file of a ${type.name} record is missing`);
    return { ...record, [type.fileField]: JSON.parse(text) };
  }
}
