import { i18next } from '@/locales';

import { formatNumber } from '../numbers';
import { formatDistance, formatLength, formatWeight, type UnitSystem } from '../units';
import type { Achievement } from './postDraft';
import { toWholeMinutes } from '../dates';

const MIN_WEIGHT_CHANGE_KG = 0.05;

function describeWeightChange(changeKg: number, units: UnitSystem): string {
  if (Math.abs(changeKg) < MIN_WEIGHT_CHANGE_KG) return i18next.t('community.achievement.weightSteady');
  const weight = formatWeight(Math.abs(changeKg), units);
  return i18next.t(changeKg < 0 ? 'community.achievement.weightDown' : 'community.achievement.weightUp', {
    weight,
  });
}

/** Describes an achievement in the reader's units. */
export function describeAchievement(
  achievement: Achievement,
  units: UnitSystem,
): { title: string; details: string } {
  switch (achievement.type) {
    case 'workout':
      return {
        title: achievement.title,
        details: i18next.t('community.achievement.workoutDetails', {
          minutes: toWholeMinutes(achievement.durationSec),
          kcal: formatNumber(achievement.kcalBurned),
        }),
      };
    case 'walk': {
      const minutes = toWholeMinutes(achievement.durationSec);
      return {
        title: formatDistance(achievement.distanceM, units),
        details: achievement.elevationGainM
          ? i18next.t('community.achievement.walkDetailsWithClimb', {
              minutes,
              climb: formatLength(achievement.elevationGainM, units),
            })
          : i18next.t('community.achievement.walkDetails', { minutes }),
      };
    }
    case 'weight':
      return {
        title: describeWeightChange(achievement.changeKg, units),
        details: i18next.t('community.achievement.weightDetails', {
          count: Math.max(1, achievement.dayCount),
        }),
      };
  }
}
