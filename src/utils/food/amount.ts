import { roundTo } from '../numbers';
import { parseWithUnit } from '../parseWithUnit';
import { type FoodItem, scaleItem } from './foodItem';

export const MAX_GRAMS = 5000;
export const GRAM_NAMES = ['g', 'grams'];

/** An item whose weight is being edited. `item` keeps the last valid weight while `gramsText` is invalid. */
export interface Amount {
  item: FoodItem;
  gramsText: string;
}

/** Returns null unless `text` is a weight above 0 and at most MAX_GRAMS. */
export function parseGrams(text: string): number | null {
  const grams = parseWithUnit(text, GRAM_NAMES);
  return grams && grams <= MAX_GRAMS ? grams : null;
}

export function createAmount(item: FoodItem): Amount {
  return { item, gramsText: item.grams ? String(roundTo(item.grams, item.grams < 10 ? 1 : 0)) : '' };
}

export function isAmountValid({ item, gramsText }: Amount): boolean {
  return !item.grams || parseGrams(gramsText) !== null;
}

/** Rescales every nutrient to the typed weight, which replaces the household portion. */
export function changeGramsText({ item }: Amount, gramsText: string): Amount {
  const grams = parseGrams(gramsText);
  if (!grams || !item.grams) return { item, gramsText };
  const scaledItem = scaleItem(item, grams / item.grams);
  return { item: { ...scaledItem, grams, portionLabel: null, portionCount: null }, gramsText };
}

export function changePortionCount({ item }: Amount, portionCount: number): Amount {
  return createAmount({ ...scaleItem(item, portionCount / (item.portionCount ?? 1)), portionCount });
}

/** Returns the one household portion that `item` is a multiple of, if it has one. */
export function listUnitPortions(item: FoodItem): FoodItem[] {
  return item.portionLabel ? [changePortionCount(createAmount(item), 1).item] : [];
}
