import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RecipeSummary } from '@/api/generated';
import { MediaCard } from '@/components/MediaCard';
import { useSetFavourite } from '@/hooks/useFavourites';
import { recipeFavouriteJob } from '@/sync/areas/recipeFavourites';
import { describeRecipe } from '@/utils/recipes/recipeText';

interface RecipeCardProps {
  recipe: RecipeSummary;
  isFavourite: boolean;
  onOpen: (recipeId: string) => void;
}

export const RecipeCard = memo(function RecipeCard({
  recipe,
  isFavourite,
  onOpen,
}: RecipeCardProps): ReactNode {
  const setFavourite = useSetFavourite(recipeFavouriteJob);
  return (
    <MediaCard
      image={recipe.imageUrl}
      title={recipe.title}
      caption={describeRecipe(recipe)}
      favourite={isFavourite}
      onToggleFavourite={() => setFavourite(recipe, !isFavourite)}
      onPress={() => onOpen(recipe.id)}
      style={styles.card}
      testID="recipe-card"
    />
  );
});

const styles = StyleSheet.create({ card: { flex: 1 } });
