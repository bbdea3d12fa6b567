import type { AxiosInstance } from 'axios';
import { auditTime, distinctUntilChanged, map, Observable, Subscription } from 'rxjs';

import type { ApiError } from '@/api/apiError';
import { createHttpClient } from '@/api/createHttpClient';
import type { FileStorage } from '@/services/FileStorage';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';
import { type AppStore, createStore } from '@/store/createStore';
import { QueryCache } from '@/store/QueryCache';
import { StoredValues } from '@/store/StoredValues';
import { JobQueue } from '@/sync/JobQueue';
import { Outbox } from '@/sync/Outbox';
import { PartitionStore } from '@/sync/PartitionStore';
import { RecordRepository } from '@/sync/RecordRepository';
import { jobTypes, recordTypes } from '@/sync/registry';

import { getMemberDirectory, scopeFileStorage, scopeKeyValueStorage } from './memberStorage';

const CACHE_SAVE_INTERVAL_MS = 100;

/** Everything that belongs to one signed-in member: her store, storage, requests and outbox. */
export class Member {
  readonly storage: KeyValueStorage;
  readonly files: FileStorage;
  readonly http: AxiosInstance;
  readonly store: AppStore;
  readonly values: StoredValues;
  readonly records: RecordRepository;
  readonly jobs: JobQueue;
  readonly outbox: Outbox;
  readonly queryCache: QueryCache;
  /** Unsubscribed by `close`. */
  readonly subscriptions = new Subscription();
  private readonly partitions: PartitionStore;
  private readonly abortController = new AbortController();
  private isErased = false;

  constructor(
    readonly services: Services,
    readonly userId: string,
    public token: string,
    onUnauthorized: (error: ApiError) => void,
  ) {
    this.storage = scopeKeyValueStorage(services.storage, userId, () => this.isErased);
    this.files = scopeFileStorage(services.files, userId, () => this.isErased);
    this.http = createHttpClient(services, {
      getToken: () => this.token,
      signal: this.abortController.signal,
      onUnauthorized,
    });
    this.store = createStore({ http: this.http });
    this.values = new StoredValues(this.storage, this.store);
    this.queryCache = new QueryCache(this.storage, this.store);
    this.partitions = new PartitionStore(this.storage, this.store);
    this.records = new RecordRepository(this.partitions, this.files, services.clock);
    this.jobs = new JobQueue(this.storage, this.store);
    this.outbox = new Outbox(this, recordTypes, jobTypes);
  }

  /** Reads what the first screen needs from disk. Sends no request. */
  async open(): Promise<void> {
    await Promise.all([
      this.values.load(),
      // The server can replace a cached response, so an unreadable one must not keep her from her records.
      this.queryCache.load().catch(this.services.crashReporter.reportError),
      this.jobs.load(),
      this.partitions.loadUnsynced(),
    ]);
    this.subscriptions.add(
      new Observable<void>((subscriber) => this.store.subscribe(() => subscriber.next()))
        .pipe(
          map(() => this.store.getState().api.queries),
          distinctUntilChanged(),
          auditTime(CACHE_SAVE_INTERVAL_MS),
        )
        .subscribe(() => void this.queryCache.save().catch(this.services.crashReporter.reportError)),
    );
    this.outbox.start();
  }

  /** Cancels her requests and timers. Her data stays on the phone. */
  async close(): Promise<void> {
    this.abortController.abort();
    this.subscriptions.unsubscribe();
    await this.outbox.stop();
    await this.queryCache.save().catch(this.services.crashReporter.reportError);
  }

  /** Removes her data from this phone. Screens that are still closing cannot write it back. */
  async erase(): Promise<void> {
    this.isErased = true;
    await this.storage.remove(await this.storage.listKeys(''));
    await this.services.files.remove(getMemberDirectory(this.userId));
    await this.services.files.clearImageCaches().catch(this.services.crashReporter.reportError);
  }
}
