import type { ListRecipesApiArg, RecipeCategory } from '@/api/generated';
import { i18next } from '@/locales';

export const RECIPE_CATEGORIES: RecipeCategory[] = [
  'breakfast',
  'lunch',
  'dinner',
  'soup',
  'salad',
  'snack',
  'drink',
  'dessert',
];

export interface RecipeFilters extends Pick<
  ListRecipesApiArg,
  'category' | 'diet' | 'maxMinutes' | 'highProtein'
> {
  fitsToday?: boolean;
}

/** One chip: selecting it sets the filter `name` to `value`. */
export interface FilterOption {
  name: keyof RecipeFilters;
  value: RecipeFilters[keyof RecipeFilters];
  label: string;
}

export type FilterGroupName = 'nutrition' | 'meal' | 'diet' | 'time';

export function getFilterGroups(): Record<FilterGroupName, FilterOption[]> {
  const { t } = i18next;
  return {
    nutrition: [
      { name: 'fitsToday', value: true, label: t('recipes.filters.fitsToday') },
      { name: 'highProtein', value: true, label: t('recipes.highProtein') },
    ],
    meal: RECIPE_CATEGORIES.map((value) => ({
      name: 'category',
      value,
      label: t(`recipes.categories.${value}`),
    })),
    diet: (['vegetarian', 'vegan', 'pescatarian'] as const).map((value) => ({
      name: 'diet',
      value,
      label: t(`recipes.diets.${value}`),
    })),
    time: [15, 30, 45].map((value) => ({
      name: 'maxMinutes',
      value,
      label: t('recipes.filters.maxMinutes', { minutes: value }),
    })),
  };
}

export function toggleFilter(filters: RecipeFilters, { name, value }: FilterOption): RecipeFilters {
  return { ...filters, [name]: filters[name] === value ? undefined : value };
}

export function countFilters(filters: RecipeFilters): number {
  return Object.values(filters).filter(Boolean).length;
}

export function toListArguments(
  { fitsToday, ...filters }: RecipeFilters,
  remainingKcal: number,
): ListRecipesApiArg {
  return { ...filters, maxKcal: fitsToday ? Math.max(0, Math.floor(remainingKcal)) : undefined };
}

/** Returns whether `listArguments` ask for her favourites with no search text and no other filter. */
export function isWholeFavouritesList({ favourites, ...otherArguments }: ListRecipesApiArg): boolean {
  return (
    Boolean(favourites) && Object.values(otherArguments).every((value) => value === undefined || value === '')
  );
}
