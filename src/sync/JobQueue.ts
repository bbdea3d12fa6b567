import { Mutex } from 'async-mutex';
import { Subject } from 'rxjs';

import type { ApiError } from '@/api/apiError';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { AppStore } from '@/store/createStore';
import { type Job, jobsChanged } from '@/store/outboxSlice';

import type { JobType } from './JobType';

const JOBS_KEY = 'outbox/jobs';

/** The persistent list of queued requests. Every change is on disk before its promise resolves. */
export class JobQueue {
  /** Emits when a job is added or retried. */
  readonly enqueued$ = new Subject<void>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly store: AppStore,
  ) {}

  async load(): Promise<void> {
    const [jobs = []] = await this.storage.read<Job[]>([JOBS_KEY]);
    this.store.dispatch(jobsChanged(jobs));
  }

  list(): Job[] {
    return this.store.getState().outbox.jobs;
  }

  /** Adds a job, replacing any job that has the same `id`. */
  async enqueue<Payload>(type: JobType<Payload>, id: string, payload: NoInfer<Payload>): Promise<void> {
    await this.change((jobs) => [...jobs.filter((job) => job.id !== id), { id, kind: type.kind, payload }]);
    this.enqueued$.next();
  }

  async retry(id: string): Promise<void> {
    await this.change((jobs) => jobs.map((job) => (job.id === id ? { ...job, rejection: undefined } : job)));
    this.enqueued$.next();
  }

  remove(id: string): Promise<void> {
    return this.change((jobs) => jobs.filter((job) => job.id !== id));
  }

  /** Removes `sentJob`, unless it was replaced while it was being sent. */
  complete(sentJob: Job): Promise<void> {
    return this.change((jobs) => jobs.filter((job) => job !== sentJob));
  }

  reject(sentJob: Job, rejection: ApiError): Promise<void> {
    return this.change((jobs) => jobs.map((job) => (job === sentJob ? { ...job, rejection } : job)));
  }

  private change(transform: (jobs: Job[]) => Job[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const jobs = transform(this.list());
      await this.storage.write([[JOBS_KEY, jobs]]);
      this.store.dispatch(jobsChanged(jobs));
    });
  }
}
