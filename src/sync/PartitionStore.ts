import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { AppStore } from '@/store/createStore';
import {
  listUnsynced,
  type Partition,
  partitionsChanged,
  type StoredRecord,
  typeLoaded,
} from '@/store/recordsSlice';

import { type AnyRecordType, getPartitionName } from './RecordType';

const UNSYNCED_INDEX_KEY = 'outbox/partitions';

const toStorageKey = (typeName: string, partitionName: string): string =>
  `records/${typeName}/${partitionName}`;

const toStorageEntries = (typeName: string, partitions: [string, Partition][]): [string, Partition][] =>
  partitions.map(([name, partition]) => [toStorageKey(typeName, name), partition]);

/** `stored: null` removes the record from this phone. */
export interface RecordChange {
  id: string;
  stored: StoredRecord | null;
}

/**
 * Moves partitions between disk and the store. They load on demand, so start-up and a save cost the
 * same for a week of records as for years. The caller serialises calls.
 */
export class PartitionStore {
  /** The partition name of each loaded record, by `type/id`. */
  private readonly partitionNameByRecord = new Map<string, string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly store: AppStore,
  ) {}

  async loadUnsynced(): Promise<void> {
    const [index = {}] = await this.storage.read<Record<string, string[]>>([UNSYNCED_INDEX_KEY]);
    for (const [typeName, names] of Object.entries(index)) await this.load(typeName, names);
  }

  async load(typeName: string, names: string[]): Promise<void> {
    const loadedPartitions = this.getLoaded(typeName);
    const missingNames = [...new Set(names)].filter((name) => !loadedPartitions[name]);
    if (missingNames.length === 0) return;
    const values = await this.storage.read<Partition>(
      missingNames.map((name) => toStorageKey(typeName, name)),
    );
    const partitions = missingNames.map((name, index): [string, Partition] => [name, values[index] ?? {}]);
    const repairedPartitions = this.removeOlderCopies(typeName, partitions);
    this.publish(typeName, [...new Map([...partitions, ...repairedPartitions])]);
    if (repairedPartitions.length === 0) return;
    // After a failed write, the next launch repeats the repair.
    await this.storage.write(toStorageEntries(typeName, repairedPartitions)).catch(() => undefined);
  }

  async loadAll(typeName: string): Promise<void> {
    if (this.store.getState().records.isTypeLoaded[typeName]) return;
    const prefix = toStorageKey(typeName, '');
    const keys = await this.storage.listKeys(prefix);
    await this.load(
      typeName,
      keys.map((key) => key.slice(prefix.length)),
    );
    this.store.dispatch(typeLoaded(typeName));
  }

  getLoaded(typeName: string): Record<string, Partition> {
    return this.store.getState().records.partitions[typeName] ?? {};
  }

  /** Looks in loaded partitions only. */
  find(typeName: string, id: string): StoredRecord | undefined {
    const name = this.partitionNameByRecord.get(`${typeName}/${id}`);
    return name === undefined ? undefined : this.getLoaded(typeName)[name]?.[id];
  }

  /** Writes `changes` to disk, then to the store. Their source and destination partitions must be loaded. */
  async commit(type: AnyRecordType, changes: RecordChange[]): Promise<void> {
    if (changes.length === 0) return;
    const changedPartitions = new Map<string, Partition>();
    const editPartition = (name: string): Partition => {
      const partition = changedPartitions.get(name) ?? { ...this.getLoaded(type.name)[name] };
      changedPartitions.set(name, partition);
      return partition;
    };
    for (const { id, stored } of changes) {
      const source = this.partitionNameByRecord.get(`${type.name}/${id}`);
      // A tombstone has no date, so it stays in the partition of the record that it replaces.
      const destination =
        stored && (stored.record.isDeleted ? source : getPartitionName(type, stored.record));
      if (stored && destination) editPartition(destination)[id] = stored;
      if (source && source !== destination) delete editPartition(source)[id];
    }

    const partitions = [...changedPartitions];
    // The index goes first: after an interrupted write it may list too much, but never too little.
    await this.storage.write([
      [UNSYNCED_INDEX_KEY, this.buildUnsyncedIndex(type.name, partitions)],
      ...toStorageEntries(type.name, partitions),
    ]);
    this.publish(type.name, partitions);
  }

  /**
   * A record is in two partitions when its date changed while the old one was not loaded, or when the move
   * was interrupted. Returns each partition, loaded or in `readPartitions`, that lost its older copy.
   */
  private removeOlderCopies(typeName: string, readPartitions: [string, Partition][]): [string, Partition][] {
    const partitions = { ...this.getLoaded(typeName), ...Object.fromEntries(readPartitions) };
    const repairedNames = new Set<string>();
    for (const [name, partition] of readPartitions) {
      for (const [id, { record }] of Object.entries(partition)) {
        const key = `${typeName}/${id}`;
        const otherName = this.partitionNameByRecord.get(key) ?? name;
        const other = otherName === name ? undefined : partitions[otherName]?.[id]?.record;
        const isOlder = other !== undefined && Date.parse(record.updatedAt) < Date.parse(other.updatedAt);
        if (!isOlder) this.partitionNameByRecord.set(key, name);
        if (!other) continue;
        const olderName = isOlder ? name : otherName;
        partitions[olderName] = { ...partitions[olderName] };
        delete partitions[olderName][id];
        repairedNames.add(olderName);
      }
    }
    return Object.entries(partitions).filter(([name]) => repairedNames.has(name));
  }

  private buildUnsyncedIndex(typeName: string, partitions: [string, Partition][]): Record<string, string[]> {
    const { unsynced } = this.store.getState().records;
    const index = Object.fromEntries(
      Object.entries(unsynced).map(([name, byPartition]) => [name, Object.keys(byPartition)]),
    );
    const addedNames = partitions
      .filter(([, partition]) => listUnsynced(partition).length > 0)
      .map(([name]) => name);
    return { ...index, [typeName]: [...new Set([...(index[typeName] ?? []), ...addedNames])] };
  }

  private publish(typeName: string, partitions: [string, Partition][]): void {
    for (const [name, partition] of partitions) {
      for (const id of Object.keys(partition)) this.partitionNameByRecord.set(`${typeName}/${id}`, name);
    }
    this.store.dispatch(partitionsChanged({ typeName, partitions }));
  }
}
