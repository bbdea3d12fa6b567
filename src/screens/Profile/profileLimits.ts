import { roundTo } from '@/utils/numbers';
import { fromDisplayWeight, toDisplayWeight, type UnitSystem } from '@/utils/units';

import type { ProfileAnswers } from './profileDraft';

/** The server's bounds for `ProfileInput`. A test compares them with the OpenAPI file. */
export const PROFILE_LIMITS = {
  heightCm: { minimum: 100, maximum: 250 },
  weightKg: { minimum: 25, maximum: 350 },
  waterTargetMl: { minimum: 500, maximum: 6000 },
  birthYear: { minimum: 1900 },
  displayName: { maxLength: 50 },
} as const;

export const MAX_KCAL_TARGET = 6000;
export const MIN_AGE = 18;
const MIN_HEALTHY_BMI = 18.5;

export function calculateMinHealthyWeightKg(heightCm: number): number {
  return roundTo(MIN_HEALTHY_BMI * (heightCm / 100) ** 2, 6);
}

/** Returns whether a deficit and fasting may be offered. A saved profile has the server's `isFastingOffered`. */
export function isRestrictionSafe({
  heightCm = 0,
  weightKg = 0,
  isPregnantOrBreastfeeding,
}: ProfileAnswers): boolean {
  return !isPregnantOrBreastfeeding && weightKg >= calculateMinHealthyWeightKg(heightCm);
}

/** Returns, in kg, the lowest weight of at least `weightKg` that can be typed with one decimal in `units`. */
export function roundUpToTypedWeight(weightKg: number, units: UnitSystem): number {
  const nearest = roundTo(toDisplayWeight(weightKg, units), 1);
  const nearestKg = fromDisplayWeight(nearest, units);
  return nearestKg >= weightKg ? nearestKg : fromDisplayWeight(nearest + 0.1, units);
}
