import type { JobType } from './JobType';
import type { AnyRecordType } from './RecordType';

/** What one area of the app sends through the outbox. */
export interface SyncArea {
  recordTypes?: AnyRecordType[];
  jobTypes?: JobType[];
}
