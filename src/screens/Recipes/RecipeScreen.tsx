import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/apiError';
import { useGetRecipeQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HeroScreen } from '@/components/HeroScreen';
import { IconButton } from '@/components/IconButton';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { useSetFavourite } from '@/hooks/useFavourites';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/types';
import { recipeFavouriteJob } from '@/sync/areas/recipeFavourites';
import { formatRecipeTime } from '@/utils/recipes/recipeText';

import { IngredientChecklist } from './components/IngredientChecklist';
import { MethodSteps } from './components/MethodSteps';
import { RecipeBadges } from './components/RecipeBadges';
import { RecipeNutritionCard } from './components/RecipeNutritionCard';
import { useIsFavouriteRecipe } from './hooks/useIsFavouriteRecipe';
import { LogRecipeSheet } from './modals/LogRecipeSheet';

export function RecipeScreen({ navigation, route }: ScreenProps<'Recipe'>): ReactNode {
  const { recipeId, ...slot } = route.params;
  const { t } = useTranslation();
  const isAdmin = useUser()?.role === 'admin';
  const { currentData: recipe, error, isFetching, refetch } = useGetRecipeQuery({ recipeId });
  const isFavouriteRecipe = useIsFavouriteRecipe();
  const setFavourite = useSetFavourite(recipeFavouriteJob);
  const [isLogging, setIsLogging] = useState(false);

  if (toApiError(error).status === 404) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={ChefHat}
          title={t('recipes.detail.goneTitle')}
          message={t('recipes.detail.goneMessage')}
          actionLabel={t('recipes.showAll')}
          onAction={() => navigation.popTo('Recipes')}
        />
      </Screen>
    );
  }
  if (!recipe && error && !isFetching) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryError error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (!recipe) {
    return (
      <HeroScreen leading="back">
        <SkeletonList />
      </HeroScreen>
    );
  }

  const isFavourite = isFavouriteRecipe(recipeId);
  const actions = (
    <>
      {isAdmin && (
        <IconButton
          icon={Pencil}
          variant="floating"
          label={t('recipes.detail.edit')}
          onPress={() => navigation.navigate('AdminRecipeEditor', { recipeId })}
        />
      )}
      <IconButton
        icon={Heart}
        variant="floating"
        label={t(isFavourite ? 'recipes.detail.removeFavourite' : 'recipes.detail.addFavourite')}
        filled={isFavourite}
        color={isFavourite ? 'proteinText' : undefined}
        onPress={() => setFavourite(recipe, !isFavourite)}
      />
    </>
  );

  return (
    <HeroScreen
      image={recipe.imageUrl}
      leading="back"
      action={actions}
      footer={<Button label={t('recipes.detail.addToLog')} icon={Plus} onPress={() => setIsLogging(true)} />}
    >
      <AppText variant="title" role="heading">
        {recipe.title}
      </AppText>
      {recipe.summary ? <AppText>{recipe.summary}</AppText> : null}
      <RecipeBadges nutrition={recipe}>
        {!recipe.isPublished && <Badge tone="warning" label={t('recipes.admin.draft')} />}
        <Badge icon={Clock} label={formatRecipeTime(recipe.minutes)} />
      </RecipeBadges>
      <RecipeNutritionCard nutrition={recipe} />
      <IngredientChecklist key={recipe.servings} recipe={recipe} />
      <MethodSteps instructions={recipe.instructions} />
      <AppText variant="caption">{t('recipes.detail.estimate')}</AppText>
      {isLogging && <LogRecipeSheet recipe={recipe} slot={slot} onClose={() => setIsLogging(false)} />}
    </HeroScreen>
  );
}
