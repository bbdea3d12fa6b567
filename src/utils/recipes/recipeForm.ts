import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { MeasureUnit, RecipeDetail, RecipeIngredient } from '@/api/generated';
import { i18next } from '@/locales';
import { GRAM_NAMES } from '@/utils/food/amount';
import { formatNumber, parseWholeNumber } from '@/utils/numbers';
import { parseWithUnit } from '@/utils/parseWithUnit';
import { createTextSchema } from '@/utils/textSchema';

import { RECIPE_CATEGORIES } from './filters';
import { parseQuantity } from './measures';

// These repeat the server's limits, which the generated types do not carry.
export const RECIPE_LIMITS = {
  titleLength: 80,
  summaryLength: 200,
  instructionsLength: 5000,
  servings: 24,
  minutes: 2880,
  ingredientCount: 40,
  nameLength: 80,
  noteLength: 120,
  quantity: 1000,
  grams: 10_000,
};

export const MEASURE_UNITS: MeasureUnit[] = [
  'whole',
  'tsp',
  'tbsp',
  'cup',
  'small',
  'medium',
  'large',
  'handful',
  'pinch',
  'slice',
  'clove',
  'tin',
  'pack',
  'fillet',
  'bunch',
  'sprig',
  'stick',
  'head',
  'thumb',
  'sheet',
  'nest',
  'block',
  'ball',
  'square',
];

const { t } = i18next;

function createRecipeText(maximum: number): z.ZodString {
  return createTextSchema(maximum, t('recipes.admin.errors.tooLong', { maximum: formatNumber(maximum) }));
}

function createNumberSchema(
  parse: (text: string) => number | null,
  maximum: number,
  errorName: 'wholeNumber' | 'quantity' | 'grams',
): z.ZodType<number, string> {
  const message = t(`recipes.admin.errors.${errorName}`, { maximum: formatNumber(maximum) });
  return z.string().transform(parse).pipe(z.number(message).positive(message).max(maximum, message));
}

export const servingsSchema = createNumberSchema(parseWholeNumber, RECIPE_LIMITS.servings, 'wholeNumber');

export const ingredientSchema = z.object({
  name: createRecipeText(RECIPE_LIMITS.nameLength).min(1, t('recipes.admin.errors.name')),
  quantity: createNumberSchema(parseQuantity, RECIPE_LIMITS.quantity, 'quantity'),
  unit: z.enum(MEASURE_UNITS),
  grams: createNumberSchema((text) => parseWithUnit(text, GRAM_NAMES), RECIPE_LIMITS.grams, 'grams'),
  note: createRecipeText(RECIPE_LIMITS.noteLength),
});

export const recipeSchema = z
  .object({
    title: createRecipeText(RECIPE_LIMITS.titleLength).min(1, t('recipes.admin.errors.title')),
    summary: createRecipeText(RECIPE_LIMITS.summaryLength),
    category: z.enum(RECIPE_CATEGORIES),
    servings: servingsSchema,
    minutes: createNumberSchema(parseWholeNumber, RECIPE_LIMITS.minutes, 'wholeNumber'),
    ingredients: z
      .array(z.custom<RecipeIngredient>())
      .min(1, t('recipes.admin.errors.noIngredients'))
      .max(
        RECIPE_LIMITS.ingredientCount,
        t('recipes.admin.errors.tooManyIngredients', { maximum: RECIPE_LIMITS.ingredientCount }),
      ),
    instructions: createRecipeText(RECIPE_LIMITS.instructionsLength).min(1, t('recipes.admin.errors.steps')),
    /** What the editor shows: the saved image, or a photo that she has just picked. */
    imageUri: z.string().nullable(),
    imageMediaId: z.string().nullable(),
    isPublished: z.boolean(),
  })
  .refine(({ isPublished, imageUri }) => !isPublished || imageUri !== null, {
    path: ['imageUri'],
    error: t('recipes.admin.errors.photo'),
    // Report it together with the errors of the other fields.
    when: () => true,
  });

export type IngredientText = z.input<typeof ingredientSchema>;
export type RecipeText = z.input<typeof recipeSchema>;
export type RecipeValues = z.output<typeof recipeSchema>;
export type RecipeForm = UseFormReturn<RecipeText, unknown, RecipeValues>;

export function toRecipeText(recipe?: RecipeDetail): RecipeText {
  return {
    title: recipe?.title ?? '',
    summary: recipe?.summary ?? '',
    category: recipe?.category ?? 'dinner',
    servings: String(recipe?.servings ?? 2),
    minutes: String(recipe?.minutes ?? ''),
    ingredients: recipe?.ingredients ?? [],
    instructions: recipe?.instructions ?? '',
    imageUri: recipe?.imageUrl ?? null,
    imageMediaId: recipe?.imageMediaId ?? null,
    isPublished: recipe?.isPublished ?? false,
  };
}
