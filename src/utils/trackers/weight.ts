import type { WeightRecord } from '@/api/generated';

import { toDisplayWeight, type UnitSystem } from '../units';
import { sortLatestFirst } from './sortLatestFirst';

/** Returns the last entry of each date, in date order. */
export function listDailyWeights(records: WeightRecord[]): WeightRecord[] {
  const entries = sortLatestFirst(records).reverse();
  return [...new Map(entries.map((entry) => [entry.date, entry])).values()].sort((a, b) =>
    a.date.localeCompare(b.date),
  );
}

/** Returns `toKg - fromKg` in display units, as the difference of the two displayed weights. */
export function getDisplayWeightChange(fromKg: number, toKg: number, units: UnitSystem): number {
  return toDisplayWeight(toKg, units) - toDisplayWeight(fromKg, units);
}
