import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RecipeSummary } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { MediaCard } from '@/components/MediaCard';
import { PagedList, type PagedQuery } from '@/components/PagedList';
import { spacing } from '@/constants/layout';
import { describeRecipe } from '@/utils/recipes/recipeText';

import type { FavouriteRecipes } from '../hooks/useFavouriteRecipes';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

interface GridRow {
  id: string;
  recipes: RecipeSummary[];
}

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

function toRows(recipes: RecipeSummary[], columnCount: number): GridRow[] {
  return recipes.flatMap(({ id }, index) =>
    index % columnCount === 0 ? { id, recipes: recipes.slice(index, index + columnCount) } : [],
  );
}

export function RecipeGrid(props: RecipeGridProps): ReactNode {
  const { query, searchKey, favourites, showsFavouritesOnly, header, empty, onOpen } = props;
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const columnCount = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE ? 1 : 2;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  const recipes = flattenPages(query.currentData).filter(
    ({ id }) => !showsFavouritesOnly || favourites.isFavourite(id),
  );
  const rowPages = query.currentData && {
    pages: [{ items: toRows(recipes, columnCount), nextCursor: null }],
  };

  function renderRow(row: GridRow): ReactElement {
    return (
      <View style={styles.row}>
        {row.recipes.map((recipe) => (
          <MediaCard
            key={recipe.id}
            image={recipe.imageUrl}
            title={recipe.title}
            caption={describeRecipe(recipe)}
            favourite={favourites.isFavourite(recipe.id)}
            onToggleFavourite={() => favourites.toggleFavourite(recipe.id)}
            onPress={() => onOpen(recipe.id)}
            style={styles.cell}
            testID="recipe-card"
          />
        ))}
        {row.recipes.length < columnCount && <View style={styles.cell} />}
      </View>
    );
  }

  return (
    <PagedList
      ref={listRef}
      query={{ ...query, currentData: rowPages }}
      renderItem={renderRow}
      header={header}
      empty={empty}
      skeletonHeight={190}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.card },
  cell: { flex: 1 },
});
