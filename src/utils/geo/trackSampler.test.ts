import fc from 'fast-check';

import { addGpsNoise } from '@test/gpsNoise';
import {
  createCoordinate,
  createFixes,
  createPath,
  createStraightFixes,
  insertStop,
} from '@test/syntheticTracks';

import { calculateDistanceM, offsetCoordinate } from './geodesy';
import { breakTrack, buildTrack, restoreTrackSampler } from './trackSampler';
import { calculateTrackStatistics } from './trackStatistics';
import type { LocationFix } from './types';

const measureFixes = (fixes: LocationFix[]) => calculateTrackStatistics(buildTrack(fixes));

function createNoise(count: number, amplitude: number, seed: number) {
  const samples = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), { numRuns: count, seed });
  return samples.map((sample) => (sample / 1000) * amplitude);
}

function addPositionNoise(fixes: LocationFix[], amplitudeM: number) {
  const eastM = createNoise(fixes.length, amplitudeM, 1);
  const northM = createNoise(fixes.length, amplitudeM, 2);
  return fixes.map((fix, index) => ({ ...fix, ...offsetCoordinate(fix, eastM[index]!, northM[index]!) }));
}

function addElevationNoise(fixes: LocationFix[], amplitudeM: number) {
  const noiseM = createNoise(fixes.length, amplitudeM, 3);
  return fixes.map((fix, index) => ({ ...fix, ele: fix.ele! + noiseM[index]! }));
}

const delayFixes = (fixes: LocationFix[], delaySec: number) =>
  fixes.map((fix) => ({ ...fix, t: fix.t + delaySec * 1000 }));

const fixes = createStraightFixes(1200);
const expectedDistanceM = measureFixes(fixes).distanceM;

describe('distance', () => {
  it('stores a point about every 5 m', () => {
    const track = buildTrack(fixes);
    const stepsM = track.slice(1).map((point, index) => calculateDistanceM(track[index]!, point));

    expect(Math.min(...stepsM)).toBeGreaterThan(4.9);
    expect(Math.max(...stepsM)).toBeLessThan(6.5);
  });

  it.each([
    { name: 'a brisk walk', speedMPerSec: 1.8, intervalSec: 1 },
    { name: 'a very slow walk', speedMPerSec: 0.4, intervalSec: 1 },
    { name: 'sparse fixes', speedMPerSec: 1.4, intervalSec: 45 },
  ])('measures $name within 1%', (options) => {
    const { distanceM } = measureFixes(createStraightFixes(1200, options));

    expect(Math.abs(distanceM - 1200)).toBeLessThan(12);
  });

  it('measures a walk with 3 m of position noise within 2%', () => {
    expect(Math.abs(measureFixes(addPositionNoise(fixes, 3)).distanceM - 1200)).toBeLessThan(24);
  });

  it('does not treat a right-angle turn as a stop', () => {
    const track = buildTrack(createFixes(createPath([0, 0], [0, 100], [100, 100])).slice(0, 90));

    expect(track.at(-1)!.t).toBeGreaterThanOrEqual(fixes[85]!.t);
  });

  it('measures a slow walk in 5 m noise within 5%', () => {
    const slowFixes = createStraightFixes(1200, { speedMPerSec: 0.5 });

    const { distanceM } = measureFixes(addGpsNoise(slowFixes, { deviationM: 5, correlationSec: 0 }, 1));

    expect(Math.abs(distanceM - 1200)).toBeLessThan(60);
  });

  it('measures a walk across the antimeridian', () => {
    const start = { lat: -16.8, lng: 179.997 };

    const { distanceM } = measureFixes(createFixes([start, offsetCoordinate(start, 1200, 0)]));

    expect(Math.abs(distanceM - 1200)).toBeLessThan(12);
  });
});

describe('invalid fixes', () => {
  it.each([
    { name: 'at (0, 0)', change: { lat: 0, lng: 0 } },
    { name: 'with a NaN latitude', change: { lat: NaN } },
    { name: 'at an impossible speed', change: createCoordinate(300, 560) },
    { name: 'with poor accuracy', change: { ...createCoordinate(5, 560), accuracyM: 80 } },
    { name: 'with an earlier timestamp', change: { t: fixes[0]!.t } },
  ])('drops a fix $name', ({ change }) => {
    const invalidFix = { ...fixes[400]!, ...change };

    const track = buildTrack([...fixes.slice(0, 400), invalidFix, ...fixes.slice(400)]);

    expect(track).toEqual(buildTrack(fixes));
  });

  it.each([1, 3600])('ignores a first fix that is 2 km away and %d s old', (ageSec) => {
    const staleFix = { ...createCoordinate(2000, 0), ele: 50, t: fixes[0]!.t - ageSec * 1000 };

    expect(buildTrack([staleFix, ...fixes])).toEqual(buildTrack(fixes));
  });

  it('adds no distance for a ride between two walks', () => {
    const ride = createFixes(createPath([0, 1200], [3000, 1200]), {
      startMs: fixes.at(-1)!.t,
      speedMPerSec: 14,
    });
    const secondWalk = createFixes(createPath([3000, 1200], [3000, 1500]), { startMs: ride.at(-1)!.t });

    const { distanceM } = measureFixes([...fixes, ...ride, ...secondWalk]);

    expect(Math.abs(distanceM - 1500)).toBeLessThan(20);
  });
});

describe('standing still', () => {
  const SEEDS = [1, 2, 3, 4, 5];
  const stationaryFixes = insertStop(fixes.slice(0, 1), 0, 900);

  it.each([
    { deviationM: 5, correlationSec: 0 },
    { deviationM: 5, correlationSec: 30 },
    { deviationM: 10, correlationSec: 20 },
  ])('adds nothing in 15 minutes of $deviationM m noise correlated over $correlationSec s', (model) => {
    const distancesM = SEEDS.map((seed) => measureFixes(addGpsNoise(stationaryFixes, model, seed)).distanceM);

    expect(distancesM).toEqual(SEEDS.map(() => 0));
  });

  it.each(SEEDS)('adds at most one withheld step during a stop in mid-walk (seed %d)', (seed) => {
    const model = { deviationM: 5, correlationSec: 0 };
    const noisyFixes = addGpsNoise(insertStop(fixes.slice(0, 401), 400, 900), model, seed);

    const addedM = measureFixes(noisyFixes).distanceM - measureFixes(noisyFixes.slice(0, 420)).distanceM;

    expect(addedM).toBeLessThan(35);
  });

  it('adds nothing when a restored walk continues in a stop', () => {
    const noisyFixes = addGpsNoise(stationaryFixes, { deviationM: 5, correlationSec: 0 }, 1);

    expect(buildTrack(noisyFixes, restoreTrackSampler(fixes[0]!))).toEqual([]);
  });

  it('keeps the distance walked after each of many short stops', () => {
    const stopIndexes = [800, 700, 600, 500, 400, 300, 200, 100];
    const interruptedFixes = stopIndexes.reduce((result, index) => insertStop(result, index, 45), fixes);

    expect(Math.abs(measureFixes(interruptedFixes).distanceM - expectedDistanceM)).toBeLessThan(6);
  });

  it('adds at most 40 m while the position drifts within 15 m for 875 s', () => {
    const driftingFixes = Array.from({ length: 73 }, (_, index) => ({
      ...createCoordinate(12 * Math.sin(index / 4), 8 * Math.cos(index / 3)),
      ele: 50,
      t: index * 12_000,
    }));

    expect(measureFixes(driftingFixes).distanceM).toBeLessThanOrEqual(40);
  });

  it('does not report a long stop without fixes as a gap', () => {
    const statistics = measureFixes([...fixes.slice(0, 400), ...delayFixes(fixes.slice(400), 742)]);

    expect(statistics.gapCount).toBe(0);
    expect(Math.abs(statistics.distanceM - expectedDistanceM)).toBeLessThan(6);
  });
});

describe('breaks', () => {
  it('reports each signal gap and adds no distance for it', () => {
    const statistics = measureFixes([...fixes.slice(0, 100), ...fixes.slice(360, 500), ...fixes.slice(640)]);

    expect(statistics.gapCount).toBe(2);
    expect(Math.abs(statistics.distanceM - (1200 - 400 * 1.4))).toBeLessThan(30);
  });

  it('bridges a short loss of signal', () => {
    const statistics = measureFixes([...fixes.slice(0, 100), ...fixes.slice(130)]);

    expect(statistics.gapCount).toBe(0);
    expect(Math.abs(statistics.distanceM - expectedDistanceM)).toBeLessThan(6);
  });

  it('marks the first point after a pause, which is not a gap', () => {
    const lastPoint = buildTrack(fixes.slice(0, 100)).at(-1)!;

    const points = buildTrack(fixes.slice(400), breakTrack(restoreTrackSampler(lastPoint), 'pause'));

    expect(points.filter((point) => point.breakBefore)).toEqual([{ ...points[0], breakBefore: 'pause' }]);
  });

  it('continues a restored track without a break', () => {
    const storedTrack = buildTrack(fixes.slice(0, 400));

    const points = buildTrack(fixes.slice(400), restoreTrackSampler(storedTrack.at(-1)!));

    const { distanceM } = calculateTrackStatistics([...storedTrack, ...points]);
    expect(Math.abs(distanceM - expectedDistanceM)).toBeLessThan(6);
  });
});

describe('elevation gain', () => {
  it('stays under 6 m on level ground with 6 m of noise', () => {
    expect(measureFixes(addElevationNoise(fixes, 6)).elevationGainM).toBeLessThan(6);
  });

  it('measures a noisy 200 m climb within 5%', () => {
    const climb = createStraightFixes(2200, { intervalSec: 20, getElevationM: (metres) => metres / 11 });

    expect(Math.abs(measureFixes(addElevationNoise(climb, 3)).elevationGainM - 200)).toBeLessThan(10);
  });

  it('does not treat a null elevation as sea level', () => {
    const sparseFixes = fixes.map((fix, index) => ({ ...fix, ele: index % 60 < 20 ? null : 100 }));

    expect(measureFixes(sparseFixes).elevationGainM).toBe(0);
  });

  it('still measures distance when every elevation is null', () => {
    const statistics = measureFixes(fixes.map((fix) => ({ ...fix, ele: null })));

    expect(statistics).toMatchObject({ distanceM: expectedDistanceM, elevationGainM: 0 });
  });
});
