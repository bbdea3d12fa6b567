import type { Food, MeasureUnit, RecipeIngredient } from '@/api/generated';
import { roundTo } from '@/utils/numbers';

import { parseQuantity } from './measures';
import { type IngredientText, MEASURE_UNITS } from './recipeForm';

/** An ingredient that is being written, with the grams of each unit that the food table has a portion for. */
export interface IngredientDraft {
  foodId: string;
  foodName: string;
  text: IngredientText;
  gramsByUnit: Partial<Record<MeasureUnit, number>>;
}

export function createFoodDraft({ id, name, portions }: Food): IngredientDraft {
  const measuredPortions = portions.flatMap(({ label, grams }) =>
    MEASURE_UNITS.filter((unit) => label === `1 ${unit}`).map((unit) => [unit, grams] as const),
  );
  const [unit, grams] = measuredPortions[0] ?? ['whole', ''];
  return {
    foodId: id,
    foodName: name,
    text: { name, quantity: '1', unit, grams: String(grams), note: '' },
    gramsByUnit: Object.fromEntries(measuredPortions),
  };
}

export function createIngredientDraft({
  foodId,
  name,
  measure,
  grams,
  note,
}: RecipeIngredient): IngredientDraft {
  const quantity = String(roundTo(measure.quantity, 3));
  return {
    foodId,
    foodName: foodId.replace(/_/g, ' '),
    text: { name, quantity, unit: measure.unit, grams: String(grams), note },
    gramsByUnit: { [measure.unit]: grams / measure.quantity },
  };
}

/** Returns the weight of the typed measure as field text, which is empty when it is unknown. */
export function suggestGrams({ gramsByUnit }: IngredientDraft, { quantity, unit }: IngredientText): string {
  const grams = (gramsByUnit[unit] ?? 0) * (parseQuantity(quantity) ?? 0);
  return grams > 0 ? String(roundTo(grams, 1)) : '';
}
