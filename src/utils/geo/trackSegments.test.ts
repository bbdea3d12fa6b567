import { createFixes, createPath, createStraightFixes, TRACK_ORIGIN } from '@test/syntheticTracks';

import { calculateDistanceM } from './geodesy';
import { findGaps, splitTrack, trimPrivateEnds } from './trackSegments';
import type { TrackPoint } from './types';

describe('trimPrivateEnds', () => {
  it('omits the 200 m at each end', () => {
    const distancesM = trimPrivateEnds(createStraightFixes(1000))
      .flat()
      .map((point) => calculateDistanceM(TRACK_ORIGIN, point));

    expect([distancesM[0]!, distancesM.at(-1)!].map(Math.round)).toEqual([200, 799]);
  });

  it('omits a pass near the start in the middle of the walk', () => {
    const segments = trimPrivateEnds(createFixes(createPath([0, 0], [0, 500], [0, -500], [0, 0])));

    expect(segments).toHaveLength(2);
    expect(segments.flat().filter((point) => calculateDistanceM(TRACK_ORIGIN, point) <= 200)).toEqual([]);
  });

  it('returns nothing for a walk that stays near its ends', () => {
    expect(trimPrivateEnds(createStraightFixes(380))).toEqual([]);
  });
});

describe('a track with a gap and a pause', () => {
  const track: TrackPoint[] = createStraightFixes(11);
  track[3]!.breakBefore = 'gap';
  track[6]!.breakBefore = 'pause';

  it('is split at both', () => {
    expect(splitTrack(track)).toEqual([track.slice(0, 3), track.slice(3, 6), track.slice(6)]);
  });

  it('has one gap', () => {
    expect(findGaps(track)).toEqual([[track[2], track[3]]]);
  });
});
