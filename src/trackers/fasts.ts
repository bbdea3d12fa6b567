import { Mutex } from 'async-mutex';
import { max } from 'date-fns/max';

import type { FastRecord } from '@/api/generated';
import type { Member } from '@/session/Member';
import { fastRecords } from '@/sync/areas/trackers';
import { toLocalDate } from '@/utils/dates';
import { createId } from '@/utils/ids';
import { FAST_TARGET_HOURS, getRecentFastRange, listFasts, resolveFast } from '@/utils/trackers/fasting';

const startMutex = new Mutex();

export function listRecentFastRecords({ records, services }: Member): Promise<FastRecord[]> {
  return records.list(fastRecords, getRecentFastRange(toLocalDate(services.clock.now())));
}

/** Does nothing while a fast is active. */
export function startFast(member: Member): Promise<void> {
  return startMutex.runExclusive(async () => {
    const now = member.services.clock.now();
    const [latest] = listFasts(await listRecentFastRecords(member), now);
    if (latest?.state === 'active') return;
    // A phone whose clock runs fast can have ended the previous fast after `now`.
    const startAt = max([now, latest?.endAt ?? now]);
    await member.records.save(fastRecords, {
      id: createId(),
      startAt: startAt.toISOString(),
      endAt: null,
      date: toLocalDate(startAt),
      targetHours: FAST_TARGET_HOURS,
      state: 'active',
    });
  });
}

/** Ends the active fast, and any that another phone started alongside it. */
export async function stopFast(member: Member): Promise<void> {
  const now = member.services.clock.now();
  for (const record of await listRecentFastRecords(member)) {
    const { state, startAt } = resolveFast(record, now);
    if (state !== 'active') continue;
    await member.records.update(fastRecords, record.id, {
      endAt: max([now, startAt]).toISOString(),
      state: 'broken',
    });
  }
}

export function correctFastStart({ records }: Member, id: string, startAt: Date): Promise<void> {
  return records.update(fastRecords, id, { startAt: startAt.toISOString(), date: toLocalDate(startAt) });
}

/** Stores the end of fasts that reached their target. Call after a pull, so that no stop is overwritten. */
export async function completeElapsedFasts(member: Member): Promise<void> {
  const now = member.services.clock.now();
  for (const record of await listRecentFastRecords(member)) {
    const { state, endAt } = resolveFast(record, now);
    if (state !== 'completed' || record.state === 'completed') continue;
    await member.records.update(fastRecords, record.id, { endAt: endAt.toISOString(), state });
  }
}
