import { type ReactNode, useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { useCalculateRecipeNutritionMutation } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { SkeletonList } from '@/components/SkeletonList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { RecipeBadges } from '@/screens/Recipes/components/RecipeBadges';
import { RecipeNutritionCard } from '@/screens/Recipes/components/RecipeNutritionCard';
import { type RecipeForm, servingsSchema } from '@/utils/recipes/recipeForm';

/** The nutrition and tags that the server computes for the form's ingredients. */
export function NutritionPreview({ form }: { form: RecipeForm }): ReactNode {
  const { t } = useTranslation();
  const ingredients = useWatch({ control: form.control, name: 'ingredients' });
  const servingsText = useDebouncedValue(useWatch({ control: form.control, name: 'servings' }));
  const [calculateNutrition, { data: nutrition, error }] = useCalculateRecipeNutritionMutation();

  const request = useMemo(() => {
    const { data: servings } = servingsSchema.safeParse(servingsText);
    return servings && ingredients.length > 0 ? { recipeNutritionInput: { servings, ingredients } } : null;
  }, [servingsText, ingredients]);
  useEffect(() => {
    if (request) void calculateNutrition(request);
  }, [calculateNutrition, request]);

  if (!request) return <AppText variant="small">{t('recipes.admin.nutritionHint')}</AppText>;
  if (error)
    return (
      <Notice
        variant="warning"
        message={describeError(error)}
        actionLabel={t('common.retry')}
        onAction={() => void calculateNutrition(request)}
      />
    );
  if (!nutrition) return <SkeletonList count={1} itemHeight={108} />;
  return (
    <>
      <RecipeNutritionCard nutrition={nutrition} />
      <RecipeBadges nutrition={nutrition} />
    </>
  );
}
