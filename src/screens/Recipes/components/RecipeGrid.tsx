import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

import type { ListRecipesApiArg, RecipeSummary } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { type GridRow, PagedGrid } from '@/components/PagedGrid';
import type { PagedQuery } from '@/components/PagedList';
import { useQueuedFavourites } from '@/hooks/useFavourites';
import { recipeFavouriteJob } from '@/sync/areas/recipeFavourites';
import { isWholeFavouritesList } from '@/utils/recipes/filters';

import { RecipeCard } from './RecipeCard';
import { useIsFavouriteRecipe } from '../hooks/useIsFavouriteRecipe';

interface RecipeGridProps {
  query: PagedQuery<RecipeSummary>;
  /** The grid scrolls to its top when these change. */
  listArguments: ListRecipesApiArg;
  header: ReactNode;
  empty: ReactElement;
  onOpen: (recipeId: string) => void;
}

export function RecipeGrid({ query, listArguments, header, empty, onOpen }: RecipeGridProps): ReactNode {
  const isFavourite = useIsFavouriteRecipe();
  const { addedItems } = useQueuedFavourites(recipeFavouriteJob);
  const listRef = useRef<FlashListRef<GridRow<RecipeSummary>>>(null);
  const searchKey = JSON.stringify(listArguments);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  const loadedItems = flattenPages(query.currentData);
  const queuedItems = isWholeFavouritesList(listArguments)
    ? addedItems.filter((added) => !loadedItems.some(({ id }) => id === added.id))
    : [];
  // The server filters favourites too. This covers the offline list, and a heart that she has just cleared.
  const items = [...queuedItems, ...loadedItems].filter(
    ({ id }) => !listArguments.favourites || isFavourite(id),
  );
  const currentData = query.currentData && { pages: [{ items, nextCursor: null }] };

  return (
    <PagedGrid
      ref={listRef}
      query={{ ...query, currentData }}
      renderItem={(recipe) => (
        <RecipeCard recipe={recipe} isFavourite={isFavourite(recipe.id)} onOpen={onOpen} />
      )}
      header={header}
      empty={empty}
    />
  );
}
