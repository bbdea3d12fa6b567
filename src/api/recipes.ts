import { api, type ListAdminRecipesApiArg, type ListRecipesApiArg, type RecipePage } from './generated';
import { createPageRequest, cursorPaging } from './paging';

export const { useRecipePagesInfiniteQuery, useAdminRecipePagesInfiniteQuery } = api
  // A preview changes nothing on the server.
  .enhanceEndpoints({ endpoints: { calculateRecipeNutrition: { invalidatesTags: [] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      recipePages: build.infiniteQuery<RecipePage, ListRecipesApiArg, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: createPageRequest('/recipes'),
        providesTags: (_pages, _error, { favourites }) =>
          favourites ? ['recipes', 'recipeFavourites'] : ['recipes'],
      }),
      adminRecipePages: build.infiniteQuery<RecipePage, ListAdminRecipesApiArg, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: createPageRequest('/admin/recipes'),
        providesTags: ['recipes'],
      }),
    }),
  });
