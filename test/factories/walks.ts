import type { RouteRecord, WalkRecord } from '@/api/generated';
import { calculatePathLengthM } from '@/utils/geo/geodesy';
import { buildTrack } from '@/utils/geo/trackSampler';
import { calculateTrackStatistics } from '@/utils/geo/trackStatistics';
import type { LocationFix } from '@/utils/geo/types';

import { createPath, createStraightFixes } from '../syntheticTracks';

export function buildRoute(overrides: Partial<RouteRecord> = {}): RouteRecord {
  const points = overrides.points ?? createPath([0, 0], [0, 300], [300, 300]);
  return {
    id: crypto.randomUUID(),
    updatedAt: '2027-01-11T08:00:00.000Z',
    isDeleted: false,
    name: 'Park loop',
    points,
    distanceM: Math.round(calculatePathLengthM(points)),
    createdAt: null,
    ...overrides,
  };
}

/** Returns the free walk that `fixes` record. */
export function buildWalk(
  fixes: LocationFix[] = createStraightFixes(1200),
  overrides: Partial<WalkRecord> = {},
): WalkRecord {
  const track = buildTrack(fixes);
  const { distanceM, elevationGainM } = calculateTrackStatistics(track);
  const startedAt = new Date(fixes[0]!.t).toISOString();
  return {
    id: crypto.randomUUID(),
    updatedAt: startedAt,
    isDeleted: false,
    date: startedAt.slice(0, 10),
    startedAt,
    mode: 'free',
    routeId: null,
    routeName: null,
    track,
    distanceM: Math.round(distanceM),
    durationSec: Math.round((fixes.at(-1)!.t - fixes[0]!.t) / 1000),
    elevationGainM: Math.round(elevationGainM),
    steps: Math.round(distanceM * 1.4),
    areStepsEstimated: false,
    shareMediaId: null,
    ...overrides,
  };
}
