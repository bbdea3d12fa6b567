import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import type { Job } from '@/store/outboxSlice';
import type { JobType } from '@/sync/JobType';

/** Returns the queued and the rejected jobs of `type`, oldest first. */
export function useJobs<Payload>(type: JobType<Payload>): Job<Payload>[] {
  return useAppSelector(
    (state) => state.outbox.jobs.filter((job) => job.kind === type.kind),
    shallowEqual,
  ) as Job<Payload>[];
}
