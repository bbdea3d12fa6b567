import type { DatedTargets, MemberProfile } from '@/api/generated';

import type { LocalDate } from './dates';

export type Targets = Omit<DatedTargets, 'effectiveDate'>;

/** Returns the targets that were in effect on `date`. A date before the first change uses the first. */
export function getTargetsOn(profile: MemberProfile, date: LocalDate): Targets {
  const { targetHistory } = profile;
  return (
    targetHistory.filter(({ effectiveDate }) => effectiveDate <= date).at(-1) ?? targetHistory[0] ?? profile
  );
}

/**
 * Returns `profile` with its `kcalOverride` and `waterTargetMl` in effect from `effectiveDate`, for a
 * change that the server has not yet stored. The macros keep the proportions that the server set.
 */
export function previewTargets(profile: MemberProfile, effectiveDate: LocalDate): MemberProfile {
  const kcalTarget = Math.max(profile.kcalOverride ?? profile.recommendedKcalTarget, profile.minKcalTarget);
  const scaleGrams = (grams: number): number => Math.round((grams * kcalTarget) / profile.kcalTarget);
  const targets: Targets = {
    kcalTarget,
    proteinTargetG: scaleGrams(profile.proteinTargetG),
    carbTargetG: scaleGrams(profile.carbTargetG),
    fatTargetG: scaleGrams(profile.fatTargetG),
    waterTargetMl: profile.waterTargetMl,
  };
  return { ...profile, ...targets, targetHistory: [...profile.targetHistory, { ...targets, effectiveDate }] };
}
