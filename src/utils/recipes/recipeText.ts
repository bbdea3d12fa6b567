import type { RecipeSummary } from '@/api/generated';
import { i18next } from '@/locales';
import { formatKcal } from '@/utils/food/foodItem';

const MINUTES_PER_HOUR = 60;
const TYPED_LIST_MARKER = /^(\d{1,2}[.)]|[-•*])\s+/;

export function formatRecipeTime(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return i18next.t('recipes.time.minutes', { minutes });
  if (minutes === 0) return i18next.t('recipes.time.hours', { hours });
  return i18next.t('recipes.time.hoursAndMinutes', { hours, minutes });
}

/** Returns "310 kcal · 10 min". */
export function describeRecipe({ kcalPerServing, minutes }: RecipeSummary): string {
  return i18next.t('recipes.caption', { kcal: formatKcal(kcalPerServing), time: formatRecipeTime(minutes) });
}

/** Returns one step for each line, without any numbering or bullet that its author typed. */
export function splitSteps(instructions: string): string[] {
  return instructions
    .split('\n')
    .map((line) => line.trim().replace(TYPED_LIST_MARKER, ''))
    .filter(Boolean);
}
