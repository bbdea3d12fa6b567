import { api, type ListAdminRecipesApiArg, type ListRecipesApiArg, type RecipePage } from './generated';
import { createPageRequest, cursorPaging } from './paging';

export const recipesApi = api
  // A preview changes nothing on the server.
  .enhanceEndpoints({ endpoints: { calculateRecipeNutrition: { invalidatesTags: [] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      recipePages: build.infiniteQuery<RecipePage, ListRecipesApiArg, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: createPageRequest('/recipes'),
        providesTags: ['recipes'],
      }),
      adminRecipePages: build.infiniteQuery<RecipePage, ListAdminRecipesApiArg, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: createPageRequest('/admin/recipes'),
        providesTags: ['recipes'],
      }),
    }),
  });

export const { useRecipePagesInfiniteQuery, useAdminRecipePagesInfiniteQuery } = recipesApi;
