import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeNutrition } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { NutrientRow } from '@/screens/Food/components/NutrientRow';

export function RecipeNutritionCard({ nutrition }: { nutrition: RecipeNutrition }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="recipe-nutrition">
      <AppText variant="label">{t('recipes.detail.perServing')}</AppText>
      <NutrientRow nutrients={{ ...nutrition, kcal: nutrition.kcalPerServing }} />
    </Card>
  );
}
