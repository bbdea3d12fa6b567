import { useListFavouriteRecipesQuery } from '@/api/generated';
import { useQueuedFavourites } from '@/hooks/useFavourites';
import { recipeFavouriteJob } from '@/sync/areas/recipeFavourites';

/** Returns a function that tells whether a recipe is a favourite, counting the changes that are still queued. */
export function useIsFavouriteRecipe(): (recipeId: string) => boolean {
  const serverIds = useListFavouriteRecipesQuery().data?.ids ?? [];
  const { getQueuedValue } = useQueuedFavourites(recipeFavouriteJob);
  return (recipeId) => getQueuedValue(recipeId) ?? serverIds.includes(recipeId);
}
