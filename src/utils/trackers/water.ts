import type { WaterRecord } from '@/api/generated';

import type { LocalDate } from '../dates';
import { sumValues } from '../statistics';
import { toDisplayVolume, type UnitSystem } from '../units';

export function sumWaterMl(records: WaterRecord[], date: LocalDate): number {
  return sumValues(records.filter((record) => record.date === date).map(({ ml }) => ml));
}

/**
 * Returns what is left of `targetMl` in whole millilitres or fluid ounces. Drinks are stored in whole
 * millilitres, so four of 16 fl oz are 1 ml short of 64 fl oz: comparing the rounded amounts hides that.
 */
export function getRemainingVolume(totalMl: number, targetMl: number, units: UnitSystem): number {
  return Math.max(
    0,
    Math.round(toDisplayVolume(targetMl, units)) - Math.round(toDisplayVolume(totalMl, units)),
  );
}

export function isWaterTargetReached(totalMl: number, targetMl: number, units: UnitSystem): boolean {
  return getRemainingVolume(totalMl, targetMl, units) === 0;
}
