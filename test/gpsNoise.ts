import fc from 'fast-check';

import { offsetCoordinate } from '@/utils/geo/geodesy';
import type { LocationFix } from '@/utils/geo/types';

export interface NoiseModel {
  /** The standard deviation on each axis. */
  deviationM: number;
  /** The time constant of a first-order Gauss-Markov process. 0 gives independent errors. */
  correlationSec: number;
  /** What the phone reports. The default is Android's definition: the radius that holds 68% of the fixes. */
  accuracyM?: number | null;
}

const RESOLUTION = 2 ** 30;

/** Returns seeded samples in (0, 1). */
function createUniformSamples(count: number, seed: number): number[] {
  const integers = fc.noBias(fc.integer({ min: 1, max: RESOLUTION - 1 }));
  return fc.sample(integers, { numRuns: count, seed }).map((sample) => sample / RESOLUTION);
}

export function addGpsNoise(fixes: readonly LocationFix[], model: NoiseModel, seed: number): LocationFix[] {
  const { deviationM, correlationSec, accuracyM = 1.5 * deviationM } = model;
  const samples = createUniformSamples(2 * fixes.length, seed);
  let eastM = 0;
  let northM = 0;
  return fixes.map((fix, index) => {
    const intervalSec = (fix.t - (fixes[index - 1]?.t ?? -Infinity)) / 1000;
    const retention = Math.exp(-intervalSec / correlationSec);
    // The Box-Muller transform gives one normal sample for each axis.
    const radiusM = deviationM * Math.sqrt(-2 * Math.log(samples[2 * index]!) * (1 - retention ** 2));
    const angle = 2 * Math.PI * samples[2 * index + 1]!;
    eastM = retention * eastM + radiusM * Math.cos(angle);
    northM = retention * northM + radiusM * Math.sin(angle);
    return { ...fix, ...offsetCoordinate(fix, eastM, northM), accuracyM };
  });
}
