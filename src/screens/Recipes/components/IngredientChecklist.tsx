import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipeDetail, RecipeIngredient } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Stepper } from '@/components/Stepper';
import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useProfile } from '@/hooks/useProfile';
import { formatNumber } from '@/utils/numbers';
import { formatIngredientWeight, formatMeasure, scaleIngredient } from '@/utils/recipes/measures';
import { RECIPE_LIMITS } from '@/utils/recipes/recipeForm';

import { CheckableRow } from './CheckableRow';

export function IngredientChecklist({ recipe }: { recipe: RecipeDetail }): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const isTextLarge = useIsTextLarge();
  const [servings, setServings] = useState(recipe.servings);
  const ingredients = recipe.ingredients.map((ingredient) =>
    scaleIngredient(ingredient, servings / recipe.servings),
  );

  function renderIngredient({ name, note, measure, grams }: RecipeIngredient, isChecked: boolean): ReactNode {
    const color = isChecked ? 'secondary' : 'title';
    return (
      <View style={[styles.ingredient, !isTextLarge && styles.row]}>
        <View style={!isTextLarge && styles.name}>
          <AppText color={color} style={isChecked && styles.checked}>
            {name}
          </AppText>
          {note ? <AppText variant="caption">{note}</AppText> : null}
        </View>
        <View style={isTextLarge ? styles.amountLine : styles.amountColumn}>
          <AppText variant="bodyStrong" color={color}>
            {formatMeasure(measure)}
          </AppText>
          <AppText variant="caption">{formatIngredientWeight(grams, unitSystem)}</AppText>
        </View>
      </View>
    );
  }

  return (
    <>
      <SectionHeader title={t('recipes.detail.ingredients')} />
      <Stepper
        label={t('recipes.detail.servings')}
        valueText={formatNumber(servings)}
        canDecrement={servings > 1}
        canIncrement={servings < RECIPE_LIMITS.servings}
        onDecrement={() => setServings(servings - 1)}
        onIncrement={() => setServings(servings + 1)}
      />
      <View>
        {ingredients.map((ingredient, index) => (
          <CheckableRow
            key={`${index} ${ingredient.name}`}
            renderContent={(isChecked) => renderIngredient(ingredient, isChecked)}
          />
        ))}
      </View>
      {servings !== recipe.servings && (
        <Notice message={t('recipes.detail.scaledNote', { servings: recipe.servings })} />
      )}
      <AppText variant="caption">{t('recipes.detail.ingredientsNote')}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  ingredient: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  amountColumn: { maxWidth: '45%', alignItems: 'flex-end' },
  amountLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  checked: { textDecorationLine: 'line-through' },
});
