import { Mutex } from 'async-mutex';
import { isAxiosError } from 'axios';
import { debounceTime, merge, type Subscription } from 'rxjs';

import { isApiError, isPermanentError, toApiError } from '@/api/apiError';
import type { Member } from '@/session/Member';
import { type Job, syncFinished } from '@/store/outboxSlice';
import { calculateRetryDelayMs } from '@/utils/backoff';

import type { JobType } from './JobType';
import { pullRecords, saveCursor } from './pullRecords';
import { pushRecords } from './pushRecords';
import type { AnyRecordType } from './RecordType';

const EDIT_DEBOUNCE_MS = 200;

/** Sends everything that is queued, then pulls what changed elsewhere. */
export class Outbox {
  private readonly mutex = new Mutex();
  private nextRun: Promise<boolean> | null = null;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private editSubscription: Subscription | null = null;

  constructor(
    private readonly member: Member,
    readonly recordTypes: AnyRecordType[],
    readonly jobTypes: JobType[],
  ) {}

  /** Flushes after each edit, and retries failures with backoff, until `stop`. */
  start(): void {
    this.editSubscription = merge(this.member.records.edited$, this.member.jobs.enqueued$)
      .pipe(debounceTime(EDIT_DEBOUNCE_MS))
      .subscribe(() => void this.flush());
  }

  /** Resolves when no run is under way. */
  async stop(): Promise<void> {
    this.editSubscription?.unsubscribe();
    this.editSubscription = null;
    clearTimeout(this.retryTimer);
    await this.mutex.waitForUnlock();
  }

  /** Resolves to whether everything was exchanged; never rejects. Calls made during a run share the next run. */
  flush(): Promise<boolean> {
    this.nextRun ??= this.mutex.runExclusive(() => {
      this.nextRun = null;
      return this.run();
    });
    return this.nextRun;
  }

  /** Drops a refused edit. The server's revision of the record, if any, is pulled again. */
  async discardRecord(type: AnyRecordType, id: string): Promise<void> {
    await this.mutex.runExclusive(async () => {
      await saveCursor(this.member, type, undefined);
      await this.member.records.discard(type, id);
    });
    void this.flush();
  }

  async discardJob(job: Job): Promise<void> {
    await this.member.jobs.remove(job.id);
    await this.getJobType(job).discard?.(job.payload, this.member);
  }

  getJobType({ kind }: Job): JobType {
    const type = this.jobTypes.find((candidate) => candidate.kind === kind);
    if (!type) throw new Error(`No job type is registered for kind=${kind}`);
    return type;
  }

  private async run(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    const isComplete = await this.runSteps([
      // Records go first, because a post can refer to a workout or a walk.
      ...this.listPushSteps(),
      ...this.member.jobs.list().map((job) => () => this.sendJob(job)),
      () => pullRecords(this.member, this.recordTypes),
      // A pull that detects a server restore queues every record again.
      ...this.listPushSteps(),
    ]);
    this.member.store.dispatch(syncFinished({ hasFailed: !isComplete }));
    this.failureCount = isComplete ? 0 : this.failureCount + 1;
    if (!isComplete && this.editSubscription) {
      this.retryTimer = setTimeout(() => void this.flush(), calculateRetryDelayMs(this.failureCount));
    }
    return isComplete;
  }

  private listPushSteps(): (() => Promise<void>)[] {
    return this.recordTypes.map((type) => () => pushRecords(this.member, type));
  }

  /** One failing step does not hold up the others, unless the server cannot be reached at all. */
  private async runSteps(steps: (() => Promise<void>)[]): Promise<boolean> {
    let isComplete = true;
    for (const step of steps) {
      try {
        await step();
      } catch (error) {
        isComplete = false;
        if (!isAxiosError(error) && !isApiError(error)) this.member.services.crashReporter.reportError(error);
        const { code, status } = toApiError(error);
        if (code === 'offline' || status === 401) break;
      }
    }
    return isComplete;
  }

  private async sendJob(job: Job): Promise<void> {
    if (job.rejection || !this.member.jobs.list().includes(job)) return;
    try {
      await this.getJobType(job).send(job.payload, this.member);
      await this.member.jobs.complete(job);
    } catch (error) {
      const apiError = toApiError(error);
      if (!isPermanentError(apiError)) throw error;
      await this.member.jobs.reject(job, apiError);
    }
  }
}
