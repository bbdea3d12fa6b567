import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { FoodItem } from '@/utils/food/foodItem';
import { type Nutrition, nutritionSchema, type NutritionText } from '@/utils/food/nutritionSchema';

export type NutritionForm = UseFormReturn<NutritionText, unknown, Nutrition>;

export function useNutritionForm(initialValues: Partial<FoodItem> | NutritionText = {}): NutritionForm {
  const { name = '', kcal, grams, proteinG, carbG, fatG } = initialValues;
  return useForm({
    resolver: zodResolver(nutritionSchema),
    defaultValues: {
      name,
      kcal: String(kcal ?? ''),
      grams: String(grams ?? ''),
      proteinG: String(proteinG ?? ''),
      carbG: String(carbG ?? ''),
      fatG: String(fatG ?? ''),
    },
  });
}
