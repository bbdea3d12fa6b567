import type { Member } from '@/session/Member';

/** Describes one kind of queued request, such as an upload, a post or a purchase event. */
export interface JobType<Payload = unknown> {
  kind: string;
  /**
   * Must be idempotent: it runs again until it resolves. A permanent API error marks the job as
   * rejected; any other error retries it with backoff.
   */
  send(payload: Payload, member: Member): Promise<void>;
  /** Names the job for the member when the server refuses it. */
  describe(payload: Payload): string;
  /** Removes the job's files when she discards it. */
  discard?(payload: Payload, member: Member): Promise<void>;
}
