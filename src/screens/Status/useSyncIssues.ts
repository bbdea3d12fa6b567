import type { ApiError } from '@/api/apiError';
import { useMember } from '@/session/hooks';
import { useAppSelector } from '@/store/hooks';

export interface SyncIssue {
  id: string;
  /** Null for a deletion, which has no content to name. */
  title: string | null;
  rejection: ApiError;
  retry: () => Promise<void>;
  discard: () => Promise<void>;
}

/** Returns the records and jobs that the server refused. */
export function useSyncIssues(): SyncIssue[] {
  const { jobs, outbox, records } = useMember();
  const unsynced = useAppSelector((state) => state.records.unsynced);
  const queuedJobs = useAppSelector((state) => state.outbox.jobs);

  const issues: SyncIssue[] = [];
  for (const type of outbox.recordTypes) {
    for (const { record, rejection } of Object.values(unsynced[type.name] ?? {}).flat()) {
      if (!rejection) continue;
      issues.push({
        id: record.id,
        title: record.isDeleted ? null : type.describe(record),
        rejection,
        retry: () =>
          record.isDeleted ? records.remove(type, record.id) : records.update(type, record.id, {}),
        discard: () => outbox.discardRecord(type, record.id),
      });
    }
  }
  for (const job of queuedJobs) {
    if (!job.rejection) continue;
    issues.push({
      id: job.id,
      title: outbox.getJobType(job).describe(job.payload),
      rejection: job.rejection,
      retry: () => jobs.retry(job.id),
      discard: () => outbox.discardJob(job),
    });
  }
  return issues;
}
