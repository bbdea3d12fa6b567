import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Food, MeasureUnit, RecipeIngredient } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FormTextField } from '@/components/FormTextField';
import { spacing } from '@/constants/layout';
import { createFoodDraft, createIngredientDraft, suggestGrams } from '@/utils/recipes/ingredientDraft';
import { ingredientSchema, MEASURE_UNITS } from '@/utils/recipes/recipeForm';

import { IngredientSearch } from '../components/IngredientSearch';

interface IngredientSheetProps {
  /** Omitted for a new ingredient, which starts with a food search. */
  ingredient?: RecipeIngredient;
  onSubmit: (ingredient: RecipeIngredient) => void;
  onClose: () => void;
}

export function IngredientSheet({ ingredient, onSubmit, onClose }: IngredientSheetProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => ingredient && createIngredientDraft(ingredient));
  const [hasTypedGrams, setHasTypedGrams] = useState(false);
  const form = useForm({ resolver: zodResolver(ingredientSchema), defaultValues: draft?.text });
  const { control } = form;
  const { isDirty, isSubmitted } = form.formState;
  const selectedUnit = useWatch({ control, name: 'unit' });

  function selectFood(food: Food): void {
    const foodDraft = createFoodDraft(food);
    form.reset(foodDraft.text);
    setDraft(foodDraft);
  }

  if (!draft) {
    return (
      <BottomSheet visible title={t('recipes.admin.addIngredient')} onClose={onClose}>
        <IngredientSearch onSelect={selectFood} />
      </BottomSheet>
    );
  }

  const updateGrams = (): void => {
    if (!hasTypedGrams)
      form.setValue('grams', suggestGrams(draft, form.getValues()), { shouldValidate: isSubmitted });
  };

  function selectUnit(unit: MeasureUnit): void {
    form.setValue('unit', unit, { shouldDirty: true });
    updateGrams();
  }

  const submit = form.handleSubmit(({ quantity, unit, ...fields }) => {
    onSubmit({ ...fields, foodId: draft.foodId, measure: { quantity, unit } });
    onClose();
  });

  return (
    <BottomSheet
      visible
      title={t(ingredient ? 'recipes.admin.ingredient.edit' : 'recipes.admin.addIngredient')}
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label={t('common.done')} onPress={() => void submit()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('recipes.admin.ingredient.name')}
        hint={t('recipes.admin.ingredient.source', { food: draft.foodName })}
      />
      <View style={styles.row}>
        {/* The decimal keypad has no slash for "1/2". */}
        <FormTextField
          control={control}
          name="quantity"
          label={t('recipes.admin.ingredient.quantity')}
          keyboardType="numbers-and-punctuation"
          onChangeText={updateGrams}
          containerStyle={styles.field}
        />
        <FormTextField
          control={control}
          name="grams"
          label={t('recipes.admin.ingredient.grams')}
          inputMode="decimal"
          suffix={t('food.gramUnit')}
          onChangeText={() => setHasTypedGrams(true)}
          containerStyle={styles.field}
        />
      </View>
      <AppText variant="smallStrong" color="body">
        {t('recipes.admin.ingredient.unit')}
      </AppText>
      <ChipRow>
        {[...new Set([draft.text.unit, ...MEASURE_UNITS])].map((unit) => (
          <Chip
            key={unit}
            label={
              t(`recipes.units.${unit}`, { count: 1, quantity: '' }).trim() ||
              t('recipes.admin.ingredient.wholeUnit')
            }
            selected={unit === selectedUnit}
            onPress={() => selectUnit(unit)}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="note"
        label={t('recipes.admin.ingredient.note')}
        placeholder={t('recipes.admin.ingredient.notePlaceholder')}
        autoCapitalize="none"
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
