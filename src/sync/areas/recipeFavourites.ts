import type { RecipeSummary } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { recipesApi } from '@/api/recipes';
import type { AppStore } from '@/store/createStore';
import { isWholeFavouritesList } from '@/utils/recipes/filters';

import { createFavouriteJobType, type FavouriteChange } from '../favourites';

const { selectCachedArgsForQuery, updateQueryData } = recipesApi.util;

/** A removed favourite stays in the cached pages, because the grid filters them by the ids. */
function updateCache(store: AppStore, { item, isFavourite }: FavouriteChange<RecipeSummary>): void {
  store.dispatch(
    updateQueryData('listFavouriteRecipes', undefined, ({ ids }) => {
      const otherIds = ids.filter((id) => id !== item.id);
      return { ids: isFavourite ? [...otherIds, item.id] : otherIds };
    }),
  );
  if (!isFavourite) return;
  const cachedArguments = selectCachedArgsForQuery(store.getState() as never, 'recipePages');
  for (const listArguments of cachedArguments.filter(isWholeFavouritesList)) {
    store.dispatch(
      updateQueryData('recipePages', listArguments, (list) => {
        if (!flattenPages(list).some(({ id }) => id === item.id)) list.pages[0]?.items.unshift(item);
      }),
    );
  }
}

export const recipeFavouriteJob = createFavouriteJobType<RecipeSummary>({
  kind: 'recipeFavourite',
  getPath: (recipeId) => `/me/favourite-recipes/${recipeId}`,
  updateCache,
});
