import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '@/components/NumberField';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { NutritionText } from '@/utils/food/nutritionSchema';

import { MACRONUTRIENTS } from './macronutrients';
import type { NutritionForm } from '../hooks/useNutritionForm';

interface NutritionFieldsProps {
  form: NutritionForm;
  /** The weight field's label, or null to leave the field out. */
  weightLabel: string | null;
  onChange?: (text: NutritionText) => void;
}

export function NutritionFields({ form, weightLabel, onChange }: NutritionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const rowStyle = [styles.group, !isTextLarge && styles.row];
  const rules = { onChange: () => onChange?.({ ...form.getValues() }) };

  function renderNumberField(name: keyof NutritionText, label: string, unit: string): ReactNode {
    return (
      <Controller
        key={name}
        control={form.control}
        name={name}
        rules={rules}
        render={({ field, fieldState }) => (
          <NumberField
            ref={field.ref}
            label={label}
            unit={unit}
            decimal
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            containerStyle={!isTextLarge && styles.numberField}
          />
        )}
      />
    );
  }

  return (
    <>
      <Controller
        control={form.control}
        name="name"
        rules={rules}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('food.form.name')}
            placeholder={t('food.form.namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('kcal')}
          />
        )}
      />
      <View style={rowStyle}>
        {renderNumberField('kcal', t('food.nutrients.calories'), t('food.kcal'))}
        {weightLabel && renderNumberField('grams', weightLabel, t('food.gramUnit'))}
      </View>
      <View style={rowStyle}>
        {MACRONUTRIENTS.map(({ name, field }) =>
          renderNumberField(field, t(`food.nutrients.${name}`), t('food.gramUnit')),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  numberField: { flex: 1 },
});
