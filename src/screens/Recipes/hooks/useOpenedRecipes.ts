import Fuse from 'fuse.js';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { toApiError } from '@/api/apiError';
import { api, type RecipeDetail } from '@/api/generated';
import { useAppSelector } from '@/store/hooks';

/** Searches the recipes that the query cache holds because she opened them. It needs no connection. */
export function useOpenedRecipes(query: string): RecipeDetail[] {
  const recipes = useAppSelector(
    (state) =>
      api.util.selectCachedArgsForQuery(state, 'getRecipe').flatMap((queryArguments) => {
        const { data, error } = api.endpoints.getRecipe.select(queryArguments)(state as never);
        return data?.isPublished && toApiError(error).status !== 404 ? data : [];
      }),
    shallowEqual,
  );

  return useMemo(() => {
    if (!query) return recipes;
    const index = new Fuse(recipes, {
      keys: [{ name: 'title', weight: 3 }, 'ingredients.name'],
      threshold: 0.3,
      ignoreLocation: true,
      ignoreDiacritics: true,
    });
    return index.search(query).map(({ item }) => item);
  }, [recipes, query]);
}
