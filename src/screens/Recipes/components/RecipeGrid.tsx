import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { RecipeSummary } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { MediaCard } from '@/components/MediaCard';
import { type GridRow, PagedGrid } from '@/components/PagedGrid';
import type { PagedQuery } from '@/components/PagedList';
import { describeRecipe } from '@/utils/recipes/recipeText';

import type { FavouriteRecipes } from '../hooks/useFavouriteRecipes';

interface RecipeGridProps {
  query: PagedQuery<RecipeSummary>;
  /** The grid scrolls to its top when this changes. */
  searchKey: string;
  favourites: FavouriteRecipes;
  showsFavouritesOnly: boolean;
  header: ReactNode;
  empty: ReactElement;
  onOpen: (recipeId: string) => void;
}

export function RecipeGrid(props: RecipeGridProps): ReactNode {
  const { query, searchKey, favourites, showsFavouritesOnly, header, empty, onOpen } = props;
  const listRef = useRef<FlashListRef<GridRow<RecipeSummary>>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  // The server filters favourites too. This covers the offline list, and a heart that she has just cleared.
  const items = flattenPages(query.currentData).filter(
    ({ id }) => !showsFavouritesOnly || favourites.isFavourite(id),
  );
  const currentData = query.currentData && { pages: [{ items, nextCursor: null }] };

  function renderRecipe(recipe: RecipeSummary): ReactElement {
    return (
      <MediaCard
        image={recipe.imageUrl}
        title={recipe.title}
        caption={describeRecipe(recipe)}
        favourite={favourites.isFavourite(recipe.id)}
        onToggleFavourite={() => favourites.toggleFavourite(recipe.id)}
        onPress={() => onOpen(recipe.id)}
        style={styles.card}
        testID="recipe-card"
      />
    );
  }

  return (
    <PagedGrid
      ref={listRef}
      query={{ ...query, currentData }}
      renderItem={renderRecipe}
      header={header}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
