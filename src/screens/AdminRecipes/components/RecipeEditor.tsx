import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipeDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { useToast } from '@/components/ToastProvider';
import { spacing } from '@/constants/layout';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { RECIPE_CATEGORIES } from '@/utils/recipes/filters';
import { RECIPE_LIMITS } from '@/utils/recipes/recipeForm';

import { IngredientsField } from './IngredientsField';
import { NutritionPreview } from './NutritionPreview';
import { RecipePhotoField } from './RecipePhotoField';
import { useRecipeEditor } from '../hooks/useRecipeEditor';

interface RecipeEditorProps {
  /** Omitted for a new recipe. */
  recipe?: RecipeDetail;
  onSaved: () => void;
}

export function RecipeEditor({ recipe, onSaved }: RecipeEditorProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { form, choosePhoto, saveRecipe, saveError } = useRecipeEditor(recipe);
  const { control } = form;
  const { errors, isDirty, isSubmitting, isSubmitted } = form.formState;
  const [imageUri, category, isPublished] = useWatch({
    control,
    name: ['imageUri', 'category', 'isPublished'],
  });
  const guard = useDiscardGuard(isDirty);

  const submit = form.handleSubmit(async (values) => {
    if (!(await saveRecipe(values))) return;
    showToast({
      message: t(values.isPublished ? 'recipes.admin.savedPublished' : 'recipes.admin.savedDraft'),
    });
    guard.allowLeaving();
    onSaved();
  });

  function changePublished(value: boolean): void {
    form.setValue('isPublished', value, { shouldDirty: true });
    if (isSubmitted) void form.trigger('imageUri');
  }

  function getFooterError(): string | null | undefined {
    const fieldErrors = isSubmitted ? Object.values(errors) : [];
    if (fieldErrors.length > 1) return t('recipes.admin.errors.checkFields');
    // A single error is repeated here, because its field can be scrolled out of view.
    return fieldErrors[0]?.message ?? saveError;
  }

  const footerError = getFooterError();
  const footer = (
    <>
      {footerError ? <Notice variant="error" message={footerError} /> : null}
      <Button
        label={t(isPublished ? 'recipes.admin.saveAndPublish' : 'recipes.admin.saveDraft')}
        loading={isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t(recipe ? 'recipes.detail.edit' : 'recipes.admin.newRecipe')} />}
      footer={footer}
    >
      <RecipePhotoField
        imageUri={imageUri}
        error={errors.imageUri?.message}
        onPress={() => void choosePhoto()}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('recipes.admin.titleLabel')}
        maxCharacters={RECIPE_LIMITS.titleLength}
      />
      <FormTextField
        control={control}
        name="summary"
        label={t('recipes.admin.summary')}
        multiline
        maxCharacters={RECIPE_LIMITS.summaryLength}
        style={styles.summary}
      />
      <ChipGroup
        label={t('recipes.filters.meal')}
        values={RECIPE_CATEGORIES}
        value={category}
        getLabel={(value) => t(`recipes.categories.${value}`)}
        onChange={(value) => form.setValue('category', value, { shouldDirty: true })}
      />
      <View style={styles.numberRow}>
        <FormTextField
          control={control}
          name="servings"
          label={t('recipes.detail.servings')}
          inputMode="numeric"
          containerStyle={styles.numberField}
        />
        <FormTextField
          control={control}
          name="minutes"
          label={t('recipes.admin.minutes')}
          inputMode="numeric"
          suffix={t('recipes.admin.minuteUnit')}
          containerStyle={styles.numberField}
        />
      </View>

      <SectionHeader title={t('recipes.detail.ingredients')} />
      <IngredientsField form={form} />
      <NutritionPreview form={form} />

      <SectionHeader title={t('recipes.detail.method')} />
      <FormTextField
        control={control}
        name="instructions"
        label={t('recipes.admin.steps')}
        hint={t('recipes.admin.stepsHint')}
        multiline
        style={styles.steps}
      />
      <SettingGroup>
        <SettingRow
          label={t('recipes.admin.published')}
          description={t('recipes.admin.publishedHint')}
          checked={isPublished}
          onCheckedChange={changePublished}
        />
      </SettingGroup>
      <DiscardDialog {...guard.dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  numberRow: { flexDirection: 'row', gap: spacing.md },
  numberField: { flex: 1 },
  summary: { minHeight: 72 },
  steps: { minHeight: 200 },
});
