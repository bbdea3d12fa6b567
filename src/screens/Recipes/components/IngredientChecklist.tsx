import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipeDetail, RecipeIngredient } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Stepper } from '@/components/Stepper';
import { useProfile } from '@/hooks/useProfile';
import { formatNumber } from '@/utils/numbers';
import { formatIngredientWeight, formatMeasure, scaleIngredient } from '@/utils/recipes/measures';
import { RECIPE_LIMITS } from '@/utils/recipes/recipeForm';

import { CheckableRow } from './CheckableRow';

export function IngredientChecklist({ recipe }: { recipe: RecipeDetail }): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const [servings, setServings] = useState(recipe.servings);
  const ingredients = recipe.ingredients.map((ingredient) =>
    scaleIngredient(ingredient, servings / recipe.servings),
  );

  function renderIngredient({ name, note, measure, grams }: RecipeIngredient, isChecked: boolean): ReactNode {
    const color = isChecked ? 'secondary' : 'title';
    return (
      <>
        <View style={styles.name}>
          <AppText color={color} style={isChecked && styles.checked}>
            {name}
          </AppText>
          {note ? <AppText variant="caption">{note}</AppText> : null}
        </View>
        <View style={styles.amount}>
          <AppText variant="bodyStrong" color={color} align="right" maxFontSizeMultiplier={1.5}>
            {formatMeasure(measure)}
          </AppText>
          <AppText variant="caption" align="right" maxFontSizeMultiplier={1.5}>
            {formatIngredientWeight(grams, unitSystem)}
          </AppText>
        </View>
      </>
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
  name: { flex: 1 },
  amount: { maxWidth: '45%' },
  checked: { textDecorationLine: 'line-through' },
});
