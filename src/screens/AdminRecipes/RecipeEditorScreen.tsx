import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type RecipeDetail, useLazyGetRecipeQuery } from '@/api/generated';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import type { ScreenProps } from '@/navigation/types';

import { RecipeEditor } from './components/RecipeEditor';

export function RecipeEditorScreen({ navigation, route }: ScreenProps<'AdminRecipeEditor'>): ReactNode {
  const { t } = useTranslation();
  const recipeId = route.params?.recipeId;
  const [recipe, setRecipe] = useState<RecipeDetail>();
  const [fetchRecipe, { currentData, error, isFetching, isSuccess }] = useLazyGetRecipeQuery();

  // The form starts from a fresh copy, because saving a cached one could undo a later edit.
  useEffect(() => {
    if (recipeId) void fetchRecipe({ recipeId });
  }, [fetchRecipe, recipeId]);
  if (!recipe && currentData && isSuccess && !isFetching) setRecipe(currentData);

  if (!recipeId || recipe) return <RecipeEditor recipe={recipe} onSaved={navigation.goBack} />;
  return (
    <Screen header={<ScreenHeader title={t('recipes.detail.edit')} />}>
      {error && !isFetching ? (
        <QueryError error={error} onRetry={() => fetchRecipe({ recipeId })} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
