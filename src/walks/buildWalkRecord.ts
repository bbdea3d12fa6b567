import type { WalkRecord } from '@/api/generated';
import type { HealthStore } from '@/services/HealthStore';
import type { RecordInput } from '@/sync/RecordType';
import {
  type ActiveWalk,
  calculateDurationSec,
  getIntervals,
  getTrack,
  type TimeInterval,
} from '@/utils/walks/activeWalk';
import { estimateSteps } from '@/utils/walks/estimates';

/** Returns 0 when the health store has no steps for `intervals`, which is also how iOS reports a refusal. */
async function readSteps(healthStore: HealthStore, intervals: TimeInterval[]): Promise<number> {
  const counts = await Promise.all(
    intervals.map(({ startMs, endMs }) => healthStore.readSteps(new Date(startMs), new Date(endMs))),
  );
  return Math.round(counts.reduce<number>((sum, count) => sum + (count ?? 0), 0));
}

export async function buildWalkRecord(
  walk: ActiveWalk,
  nowMs: number,
  healthStore: HealthStore,
  heightCm: number,
): Promise<RecordInput<WalkRecord>> {
  const { session, statistics } = walk;
  const measuredSteps = await readSteps(healthStore, getIntervals(session, nowMs));
  return {
    id: session.id,
    date: session.date,
    startedAt: new Date(session.startedAtMs).toISOString(),
    mode: session.route ? 'route' : 'free',
    routeId: session.route?.id ?? null,
    routeName: session.route?.name ?? null,
    track: getTrack(walk),
    distanceM: Math.round(statistics.distanceM),
    durationSec: calculateDurationSec(session, nowMs),
    elevationGainM: Math.round(statistics.elevationGainM),
    steps: measuredSteps || estimateSteps(statistics.distanceM, heightCm),
    areStepsEstimated: measuredSteps === 0,
    shareMediaId: null,
  };
}
