import type { Food, FoodRecord, MyFoodRecord } from '@/api/generated';
import { i18next } from '@/locales';

import { formatNumber, roundTo } from '../numbers';

const MAX_SHORT_NAME_LENGTH = 48;

export type Nutrients = Pick<FoodRecord, 'kcal' | 'proteinG' | 'carbG' | 'fatG'>;

/** An amount of one food, before it has a date and a meal. Values stay unrounded until it is saved. */
export type FoodItem = Nutrients &
  Pick<FoodRecord, 'name' | 'grams'> &
  Partial<Pick<FoodRecord, 'foodId' | 'foodGroup' | 'recipeId' | 'portionLabel' | 'portionCount'>>;

export function sumNutrients(items: Nutrients[]): Nutrients {
  const sum = (key: keyof Nutrients): number => items.reduce((total, item) => total + item[key], 0);
  return { kcal: sum('kcal'), proteinG: sum('proteinG'), carbG: sum('carbG'), fatG: sum('fatG') };
}

export function scaleItem(item: FoodItem, factor: number): FoodItem {
  return {
    ...item,
    grams: item.grams && item.grams * factor,
    kcal: item.kcal * factor,
    proteinG: item.proteinG * factor,
    carbG: item.carbG * factor,
    fatG: item.fatG * factor,
  };
}

/** Returns exactly the fields of an item, at the precision that is stored. `item` may be a whole record. */
export function normaliseItem(item: FoodItem): Required<FoodItem> {
  return {
    name: item.name,
    grams: item.grams ? Math.max(1, Math.round(item.grams)) : null,
    kcal: Math.round(item.kcal),
    proteinG: roundTo(item.proteinG, 2),
    carbG: roundTo(item.carbG, 2),
    fatG: roundTo(item.fatG, 2),
    foodId: item.foodId ?? null,
    foodGroup: item.foodGroup ?? null,
    recipeId: item.recipeId ?? null,
    portionLabel: item.portionLabel ?? null,
    portionCount: item.portionCount ?? null,
  };
}

/** Returns one item for each household portion of a table food, the default first. */
export function listPortionItems({ id, group, portions, ...nameAndNutrients }: Food): FoodItem[] {
  const hundredGrams: FoodItem = { ...nameAndNutrients, grams: 100, foodId: id, foodGroup: group };
  return portions.map(({ label, grams }) => ({
    ...scaleItem(hundredGrams, grams / 100),
    portionLabel: label,
    portionCount: 1,
  }));
}

export function getServingItem(myFood: MyFoodRecord): FoodItem {
  return { ...normaliseItem(myFood), portionLabel: i18next.t('food.amount.serving'), portionCount: 1 };
}

function describePortion({ portionLabel, portionCount }: FoodItem): string | null {
  if (!portionCount || portionCount === 1) return portionLabel ?? null;
  const unit = (portionLabel ?? i18next.t('food.amount.serving')).replace(/^1 /, '');
  return `${formatNumber(portionCount, 2)} × ${unit}`;
}

/** Cuts a long name for a toast or a title, which cannot scroll. */
export function shortenName(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= MAX_SHORT_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_SHORT_NAME_LENGTH).join('').trimEnd()}…`;
}

export function formatGrams(grams: number): string {
  return i18next.t('food.grams', { value: formatNumber(grams, grams < 10 ? 1 : 0) });
}

export function formatKcal(kcal: number): string {
  return i18next.t('food.kcalValue', { value: formatNumber(kcal) });
}

/** Returns "1 medium · 182 g" or "2 × slice · 72 g", between any `prefix` and `suffix`. */
export function describeAmount(item: FoodItem, { prefix = '', suffix = '' } = {}): string {
  return [prefix, describePortion(item), item.grams && formatGrams(item.grams), suffix]
    .filter(Boolean)
    .join(' · ');
}
