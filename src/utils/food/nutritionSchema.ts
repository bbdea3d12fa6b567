import { z } from 'zod';

import { i18next } from '@/locales';

import { formatNumber } from '../numbers';
import { parseWithUnit } from '../parseWithUnit';
import { createTextSchema } from '../textSchema';
import { GRAM_NAMES, MAX_GRAMS, parseGrams } from './amount';

const MAX_NAME_LENGTH = 200;
const MAX_KCAL = 10_000;
const KCAL_NAMES = ['kcal', 'cal', 'cals', 'calories'];
const MAX_MACRONUTRIENT_G = 1000;

function createNumberSchema(maximum: number, parseText: (text: string) => number | null) {
  const error = (): string => i18next.t('food.form.numberError', { maximum: formatNumber(maximum) });
  return z.string().trim().transform(parseText).pipe(z.number({ error }).max(maximum, { error }));
}

const macronutrientSchema = createNumberSchema(MAX_MACRONUTRIENT_G, (text) =>
  parseWithUnit(text || '0', GRAM_NAMES),
);

/** Turns the typed text of a quick entry into an item. Only the name and the calories are required. */
export const nutritionSchema = z.object({
  name: createTextSchema(
    MAX_NAME_LENGTH,
    i18next.t('food.form.nameTooLong', { maximum: MAX_NAME_LENGTH }),
  ).min(1, i18next.t('food.form.nameMissing')),
  kcal: createNumberSchema(MAX_KCAL, (text) => parseWithUnit(text, KCAL_NAMES)),
  grams: z
    .string()
    .trim()
    .refine((text) => text === '' || parseGrams(text) !== null, {
      error: () => i18next.t('food.amount.weightError', { maximum: formatNumber(MAX_GRAMS) }),
    })
    .transform(parseGrams),
  proteinG: macronutrientSchema,
  carbG: macronutrientSchema,
  fatG: macronutrientSchema,
});

export type NutritionText = z.input<typeof nutritionSchema>;
export type Nutrition = z.output<typeof nutritionSchema>;
