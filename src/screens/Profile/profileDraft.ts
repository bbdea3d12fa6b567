import type { Goal, Level, MemberProfile } from '@/api/generated';
import { parseDecimal, parseWholeNumber } from '@/utils/numbers';
import {
  fromDisplayVolume,
  fromDisplayWeight,
  fromFeetAndInches,
  ML_PER_FLUID_OUNCE,
  toDisplayWeight,
  toFeetAndInches,
  type UnitSystem,
} from '@/utils/units';

/** A saved profile, or as much of one as Onboarding has collected. */
export type ProfileAnswers = Partial<MemberProfile> & { unitSystem: UnitSystem };

/** The form's state: numbers are the typed text, in the draft's `unitSystem`. */
export interface ProfileDraft {
  displayName: string;
  goal: Goal | null;
  level: Level | null;
  lowImpact: boolean | null;
  isPregnantOrBreastfeeding: boolean | null;
  birthYear: string;
  unitSystem: UnitSystem;
  /** Centimetres, or feet. */
  height: string;
  heightInches: string;
  weight: string;
  targetWeight: string;
  waterTargetMl: number;
  kcalOverride: string;
}

export const GLASS_VOLUME_ML = { metric: 250, imperial: 8 * ML_PER_FLUID_OUNCE };
const DEFAULT_WATER_TARGET_ML = { metric: 2000, imperial: fromDisplayVolume(64, 'imperial') };

function toHeightText(
  heightCm: number | null | undefined,
  units: UnitSystem,
): Pick<ProfileDraft, 'height' | 'heightInches'> {
  if (!heightCm) return { height: '', heightInches: '' };
  if (units === 'metric') return { height: String(heightCm), heightInches: '' };
  const { feet, inches } = toFeetAndInches(heightCm);
  return { height: String(feet), heightInches: String(inches) };
}

function toWeightText(weightKg: number | null | undefined, units: UnitSystem): string {
  return weightKg ? String(toDisplayWeight(weightKg, units)) : '';
}

export function isSavedProfile(answers: ProfileAnswers): answers is MemberProfile {
  return answers.kcalTarget !== undefined;
}

export function parseHeightCm({ height, heightInches, unitSystem }: ProfileDraft): number | null {
  if (unitSystem === 'metric') return parseDecimal(height);
  const feet = parseWholeNumber(height);
  const inches = parseDecimal(heightInches.trim() || '0');
  return feet === null || inches === null ? null : fromFeetAndInches({ feet, inches });
}

export function parseWeightKg(text: string, units: UnitSystem): number | null {
  const weight = parseDecimal(text);
  return weight === null ? null : fromDisplayWeight(weight, units);
}

export function createDraft(answers: ProfileAnswers): ProfileDraft {
  const { unitSystem } = answers;
  return {
    displayName: answers.displayName ?? '',
    goal: answers.goal ?? null,
    level: answers.level ?? null,
    lowImpact: answers.lowImpact ?? null,
    isPregnantOrBreastfeeding: answers.isPregnantOrBreastfeeding ?? null,
    birthYear: String(answers.birthYear ?? ''),
    unitSystem,
    ...toHeightText(answers.heightCm, unitSystem),
    weight: toWeightText(answers.weightKg, unitSystem),
    targetWeight: toWeightText(answers.targetWeightKg, unitSystem),
    waterTargetMl: answers.waterTargetMl ?? DEFAULT_WATER_TARGET_ML[unitSystem],
    kcalOverride: String(answers.kcalOverride ?? ''),
  };
}

/** Converts the typed height and weights to `unitSystem`. */
export function convertDraft(draft: ProfileDraft, unitSystem: UnitSystem): ProfileDraft {
  return {
    ...draft,
    unitSystem,
    ...toHeightText(parseHeightCm(draft), unitSystem),
    weight: toWeightText(parseWeightKg(draft.weight, draft.unitSystem), unitSystem),
    targetWeight: toWeightText(parseWeightKg(draft.targetWeight, draft.unitSystem), unitSystem),
  };
}
