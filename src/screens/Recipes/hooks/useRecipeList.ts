import { toApiError } from '@/api/apiError';
import type { ListRecipesApiArg, RecipeSummary } from '@/api/generated';
import { useRecipePagesInfiniteQuery } from '@/api/recipes';
import type { PagedQuery } from '@/components/PagedList';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useOpenedRecipes } from './useOpenedRecipes';

interface RecipeList {
  pagedQuery: PagedQuery<RecipeSummary>;
  /** The server is unreachable, so the list holds the recipes that she has opened, unfiltered. */
  isOffline: boolean;
}

export function useRecipeList(listArguments: ListRecipesApiArg): RecipeList {
  const isOnline = useIsOnline();
  const serverQuery = useRecipePagesInfiniteQuery(listArguments);
  const openedRecipes = useOpenedRecipes(listArguments.query ?? '');
  const { data, currentData, error } = serverQuery;

  if (!isOnline || (error && toApiError(error).status === null)) {
    const pages = [{ items: openedRecipes, nextCursor: null }];
    return { isOffline: true, pagedQuery: { ...serverQuery, currentData: { pages }, hasNextPage: false } };
  }
  // The previous results stay while the next ones load, so that the grid does not flicker as she types.
  return { isOffline: false, pagedQuery: { ...serverQuery, currentData: error ? currentData : data } };
}
