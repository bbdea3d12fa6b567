import { useListFavouriteRecipesQuery } from '@/api/generated';

export function useFavouriteRecipeIds(): string[] {
  return useListFavouriteRecipesQuery().data?.ids ?? [];
}
