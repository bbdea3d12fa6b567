import type { LocationFix } from '@/utils/geo/types';

import { createFixes, createPath } from '../../test/syntheticTracks';
import type { ReplayTrackName } from '../settings/walks';

/** About 1.3 km along the streets and the park path of the drawn town. */
// prettier-ignore
export const PARK_LOOP = createPath(
  [0, 0], [0, 160], [120, 160], [120, 300], [200, 335], [300, 325],
  [375, 265], [405, 170], [375, 80], [300, 15], [240, 0], [0, 0],
);

const RIVERSIDE = createPath([0, 0], [0, -160], [600, -160], [0, -160], [0, 0]);

const getHillElevationM = (distanceM: number): number =>
  42 + 24 * Math.exp(-(((distanceM - 680) / 260) ** 2)) + 1.5 * Math.sin(distanceM / 70);

/** Returns one entry per second; null is a second without a signal. */
export function createReplayTrack(name: ReplayTrackName): (LocationFix | null)[] {
  if (name === 'riverside') return createFixes(RIVERSIDE);
  const fixes = createFixes(PARK_LOOP, { getElevationM: getHillElevationM });
  return name === 'signalGap' ? fixes.map((fix, index) => (index > 400 && index < 540 ? null : fix)) : fixes;
}
