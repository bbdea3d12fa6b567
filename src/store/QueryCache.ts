import { QueryStatus } from '@reduxjs/toolkit/query';
import { Mutex } from 'async-mutex';

import { type CachedQueries, queriesRestored } from '@/api/baseApi';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { AppStore } from './createStore';

const INDEX_KEY = 'queries';
const MAX_ENTRY_LENGTH = 300_000;
const MAX_TOTAL_LENGTH = 1_500_000;

type CachedQuery = NonNullable<CachedQueries[string]>;

const toStorageKey = (cacheKey: string): string => `${INDEX_KEY}/${cacheKey}`;

function isSearch({ originalArgs }: CachedQuery): boolean {
  return Boolean((originalArgs as { query?: string } | undefined)?.query);
}

/** Returns the entry as a settled query, with only the first page of a paged list. */
function toSnapshot(entry: CachedQuery): unknown {
  const { pages, pageParams } = (entry.data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  const data =
    pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : entry.data;
  return { ...entry, data, status: QueryStatus.fulfilled, error: undefined, direction: undefined };
}

/** Keeps the latest API responses on disk for offline starts, dropping the least recently fetched. */
export class QueryCache {
  private readonly mutex = new Mutex();
  private readonly savedEntries = new Map<string, CachedQuery>();
  /** The JSON length of each saved entry, oldest first. */
  private lengthByKey = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly store: AppStore,
  ) {}

  async load(): Promise<void> {
    const [index = []] = await this.storage.read<[string, number][]>([INDEX_KEY]);
    this.lengthByKey = new Map(index);
    const entries = await this.storage.read<CachedQuery>(index.map(([key]) => toStorageKey(key)));
    index.forEach(([key], position) => {
      const entry = entries[position];
      if (entry) this.savedEntries.set(key, entry);
    });
    this.store.dispatch(queriesRestored(Object.fromEntries(this.savedEntries)));
  }

  /** Writes the responses that changed since the last call. */
  save(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const snapshots = this.collectChangedSnapshots();
      if (snapshots.length === 0) return;
      const evictedKeys = this.evictOldest();
      await this.storage.write([...snapshots, [INDEX_KEY, [...this.lengthByKey]]]);
      await this.storage.remove(evictedKeys.map(toStorageKey));
    });
  }

  private collectChangedSnapshots(): [string, unknown][] {
    const snapshots: [string, unknown][] = [];
    for (const [key, entry] of Object.entries<CachedQuery | undefined>(this.store.getState().api.queries)) {
      if (entry?.data === undefined || isSearch(entry)) continue;
      const savedEntry = this.savedEntries.get(key);
      if (savedEntry?.data === entry.data && savedEntry.fulfilledTimeStamp === entry.fulfilledTimeStamp)
        continue;
      this.savedEntries.set(key, entry);
      const snapshot = toSnapshot(entry);
      const { length } = JSON.stringify(snapshot);
      if (length > MAX_ENTRY_LENGTH) continue;
      this.lengthByKey.delete(key);
      this.lengthByKey.set(key, length);
      snapshots.push([toStorageKey(key), snapshot]);
    }
    return snapshots;
  }

  private evictOldest(): string[] {
    let totalLength = [...this.lengthByKey.values()].reduce((sum, length) => sum + length, 0);
    const queries: CachedQueries = this.store.getState().api.queries;
    const evictedKeys: string[] = [];
    for (const [key, length] of this.lengthByKey) {
      if (totalLength <= MAX_TOTAL_LENGTH) break;
      // Queries without arguments (profile, plan, points) are few, and an offline start needs them.
      if (queries[key] && queries[key].originalArgs === undefined) continue;
      this.lengthByKey.delete(key);
      totalLength -= length;
      evictedKeys.push(key);
    }
    return evictedKeys;
  }
}
