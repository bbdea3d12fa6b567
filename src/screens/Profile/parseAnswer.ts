import type { ProfilePatch } from '@/api/generated';
import { i18next } from '@/locales';
import { formatNumber, parseWholeNumber } from '@/utils/numbers';
import { countCharacters } from '@/utils/text';
import { formatHeight, formatWeight, type UnitSystem } from '@/utils/units';

import {
  isSavedProfile,
  parseHeightCm,
  parseWeightKg,
  type ProfileAnswers,
  type ProfileDraft,
} from './profileDraft';
import {
  calculateMinHealthyWeightKg,
  MAX_KCAL_TARGET,
  MIN_AGE,
  PROFILE_LIMITS,
  roundUpToTypedWeight,
} from './profileLimits';

export interface AnswerContext {
  answers: ProfileAnswers;
  currentYear: number;
}

/** The profile fields that an answer sets, or the member's wording for why it is declined. */
export type ParsedAnswer = { patch: ProfilePatch } | { error: string };

type AnswerParser = (draft: ProfileDraft, context: AnswerContext) => ParsedAnswer;

const { t } = i18next;

function isWithin(
  value: number | null,
  { minimum, maximum }: { minimum: number; maximum: number },
): value is number {
  return value !== null && value >= minimum && value <= maximum;
}

function formatMinWeight(weightKg: number, units: UnitSystem): string {
  return formatWeight(roundUpToTypedWeight(weightKg, units), units);
}

function declineHeight(units: UnitSystem): ParsedAnswer {
  const { minimum, maximum } = PROFILE_LIMITS.heightCm;
  // 100 cm rounds down to 3 ft 3 in, which is out of range.
  const min = formatHeight(units === 'metric' ? minimum : minimum + 1, units);
  return { error: t('onboarding.height.outOfRange', { min, max: formatHeight(maximum, units) }) };
}

function declineWeight(units: UnitSystem): ParsedAnswer {
  const { minimum, maximum } = PROFILE_LIMITS.weightKg;
  const min = formatMinWeight(minimum, units);
  return { error: t('onboarding.weight.outOfRange', { min, max: formatWeight(maximum, units) }) };
}

const declineChoice = (): ParsedAnswer => ({ error: t('onboarding.choiceRequired') });

const ANSWER_PARSERS = {
  name(draft) {
    const displayName = draft.displayName.trim().replace(/\s+/g, ' ');
    const max = PROFILE_LIMITS.displayName.maxLength;
    if (!displayName) return { error: t('onboarding.name.required') };
    if (countCharacters(displayName) > max) return { error: t('onboarding.name.tooLong', { max }) };
    return { patch: { displayName } };
  },

  goal: ({ goal }) => (goal ? { patch: { goal } } : declineChoice()),

  level: ({ level }) => (level ? { patch: { level } } : declineChoice()),

  lowImpact: ({ lowImpact }) => (lowImpact === null ? declineChoice() : { patch: { lowImpact } }),

  // The question is optional, and its "Switch to Mobility" action changes the goal.
  pregnancy: ({ isPregnantOrBreastfeeding, goal }) => ({
    patch: { isPregnantOrBreastfeeding: isPregnantOrBreastfeeding ?? false, ...(goal && { goal }) },
  }),

  birthYear(draft, { currentYear }) {
    const birthYear = parseWholeNumber(draft.birthYear);
    if (!isWithin(birthYear, { ...PROFILE_LIMITS.birthYear, maximum: currentYear })) {
      return { error: t('onboarding.birthYear.invalid') };
    }
    if (currentYear - birthYear < MIN_AGE)
      return { error: t('onboarding.birthYear.underAge', { minAge: MIN_AGE }) };
    return { patch: { birthYear } };
  },

  height(draft, { answers }) {
    const { unitSystem } = draft;
    const heightCm = parseHeightCm(draft);
    if (!isWithin(heightCm, PROFILE_LIMITS.heightCm)) return declineHeight(unitSystem);
    // Onboarding asks for the target weight after the height, so only a saved one can conflict.
    const minWeightKg = calculateMinHealthyWeightKg(heightCm);
    if (isSavedProfile(answers) && answers.targetWeightKg < minWeightKg) {
      return {
        error: t('settings.heightNeedsHigherTarget', { min: formatMinWeight(minWeightKg, unitSystem) }),
      };
    }
    return { patch: { heightCm, unitSystem } };
  },

  weight({ weight, unitSystem }) {
    const weightKg = parseWeightKg(weight, unitSystem);
    return isWithin(weightKg, PROFILE_LIMITS.weightKg)
      ? { patch: { weightKg, unitSystem } }
      : declineWeight(unitSystem);
  },

  targetWeight({ targetWeight, unitSystem }, { answers }) {
    const targetWeightKg = parseWeightKg(targetWeight, unitSystem);
    const minWeightKg = calculateMinHealthyWeightKg(answers.heightCm ?? 0);
    if (targetWeightKg !== null && targetWeightKg < minWeightKg) {
      const min = formatMinWeight(minWeightKg, unitSystem);
      return { error: t('onboarding.targetWeight.tooLow', { min }) };
    }
    return isWithin(targetWeightKg, PROFILE_LIMITS.weightKg)
      ? { patch: { targetWeightKg } }
      : declineWeight(unitSystem);
  },

  water: ({ waterTargetMl }) => ({ patch: { waterTargetMl } }),

  calories(draft, { answers }) {
    if (!draft.kcalOverride.trim()) return { patch: { kcalOverride: null } };
    const kcalOverride = parseWholeNumber(draft.kcalOverride);
    const minimum = answers.minKcalTarget ?? 0;
    if (isWithin(kcalOverride, { minimum, maximum: MAX_KCAL_TARGET })) return { patch: { kcalOverride } };
    return {
      error: t('onboarding.calories.outOfRange', {
        min: formatNumber(minimum),
        max: formatNumber(MAX_KCAL_TARGET),
      }),
    };
  },
} satisfies Record<string, AnswerParser>;

export type Question = keyof typeof ANSWER_PARSERS;

export function parseAnswer(question: Question, draft: ProfileDraft, context: AnswerContext): ParsedAnswer {
  return ANSWER_PARSERS[question](draft, context);
}
