import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

import type { RecipeSummary } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { type GridRow, PagedGrid } from '@/components/PagedGrid';
import type { PagedQuery } from '@/components/PagedList';

import { RecipeCard } from './RecipeCard';
import { useFavouriteRecipeIds } from '../hooks/useFavouriteRecipeIds';

interface RecipeGridProps {
  query: PagedQuery<RecipeSummary>;
  /** The grid scrolls to its top when this changes. */
  searchKey: string;
  showsFavouritesOnly: boolean;
  header: ReactNode;
  empty: ReactElement;
  onOpen: (recipeId: string) => void;
}

export function RecipeGrid(props: RecipeGridProps): ReactNode {
  const { query, searchKey, showsFavouritesOnly, header, empty, onOpen } = props;
  const favouriteIds = useFavouriteRecipeIds();
  const listRef = useRef<FlashListRef<GridRow<RecipeSummary>>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  // The server filters favourites too. This covers the offline list, and a heart that she has just cleared.
  const items = flattenPages(query.currentData).filter(
    ({ id }) => !showsFavouritesOnly || favouriteIds.includes(id),
  );
  const currentData = query.currentData && { pages: [{ items, nextCursor: null }] };

  return (
    <PagedGrid
      ref={listRef}
      query={{ ...query, currentData }}
      renderItem={(recipe) => (
        <RecipeCard recipe={recipe} isFavourite={favouriteIds.includes(recipe.id)} onOpen={onOpen} />
      )}
      header={header}
      empty={empty}
    />
  );
}
