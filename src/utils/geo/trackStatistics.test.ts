import { createCoordinate } from '@test/syntheticTracks';

import { buildElevationProfile, calculateSlopePercent, calculateTrackStatistics } from './trackStatistics';
import type { TrackPoint } from './types';

/** Returns points 10.5 m apart with the given elevations. */
function createTrack(elevationsM: (number | null)[]): TrackPoint[] {
  return elevationsM.map((ele, index) => ({ ...createCoordinate(0, index * 10.5), ele, t: index * 7000 }));
}

const measureSlope = (track: TrackPoint[]) => calculateSlopePercent(calculateTrackStatistics(track));

describe('calculateSlopePercent', () => {
  it('returns null when the track is shorter than 50 m', () => {
    expect(measureSlope(createTrack([0, 1, 2, 3, 4]))).toBeNull();
  });

  it('uses only the last 50 m', () => {
    expect(measureSlope(createTrack([0, 30, 60, 59, 58, 57, 56, 54.75]))).toBeCloseTo(-10);
  });

  it('returns null when the last 50 m have no elevation', () => {
    expect(measureSlope(createTrack([0, 1, 2, 3, 4, 5, null, null, null, null, null]))).toBeNull();
  });

  it('returns null just after a break', () => {
    const track = createTrack([0, 1, 2, 3, 4, 5, 6, 7]);
    track[6]!.breakBefore = 'gap';

    expect(measureSlope(track)).toBeNull();
  });
});

describe('calculateTrackStatistics', () => {
  it('counts each climb from its lowest point to its highest', () => {
    expect(calculateTrackStatistics(createTrack([10, 8, 14, 12, 20, 10, 17])).elevationGainM).toBe(19);
  });

  it('ignores undulations under 5 m', () => {
    expect(calculateTrackStatistics(createTrack([0, 4, 0, 4, 0, 4])).elevationGainM).toBe(0);
  });

  it('counts no distance or gain across a pause', () => {
    const track = createTrack([0, 0, 80, 80]);
    track[2]!.breakBefore = 'pause';

    const statistics = calculateTrackStatistics(track);

    expect(statistics).toMatchObject({ distanceM: expect.closeTo(21), elevationGainM: 0, gapCount: 0 });
  });
});

describe('buildElevationProfile', () => {
  it('omits points without an elevation and keeps their distance', () => {
    expect(buildElevationProfile(createTrack([3, null, 5]))).toEqual([
      { distanceM: 0, elevationM: 3 },
      { distanceM: expect.closeTo(21), elevationM: 5 },
    ]);
  });
});
