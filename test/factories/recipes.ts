import type { Food, RecipeDetail } from '@/api/generated';

export function buildRecipe(fields: Partial<RecipeDetail> = {}): RecipeDetail {
  return {
    id: 'porridge',
    externalId: null,
    title: 'Porridge',
    summary: 'Creamy oats.',
    category: 'breakfast',
    servings: 2,
    minutes: 10,
    ingredients: [
      { foodId: 'oats', name: 'Rolled oats', measure: { quantity: 1, unit: 'cup' }, grams: 90, note: '' },
    ],
    instructions: 'Simmer the oats for 5 minutes.\nServe hot.',
    imageMediaId: null,
    imageUrl: 'https://api.example.com/recipes/porridge/image',
    isPublished: true,
    kcalPerServing: 300,
    proteinG: 10,
    carbG: 50,
    fatG: 6,
    diet: 'vegan',
    isHighProtein: false,
    ...fields,
  };
}

export const HONEY: Food = {
  id: 'honey',
  name: 'Honey',
  group: 'store_cupboard',
  kcal: 304,
  proteinG: 0.3,
  carbG: 82,
  fatG: 0,
  portions: [
    { label: '1 serving', grams: 15 },
    { label: '1 tbsp', grams: 21 },
    { label: '1 tsp', grams: 7 },
  ],
};
