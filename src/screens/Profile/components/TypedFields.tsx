import { type ComponentProps, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/layout';
import { formatNumber } from '@/utils/numbers';
import { formatWeight, getUnitLabels } from '@/utils/units';

import { parseWeightKg } from '../profileDraft';
import { calculateMinHealthyWeightKg } from '../profileLimits';
import type { AnswerForm } from '../useAnswerForm';

/** Weights closer than this are described as the same. */
const WEIGHT_TOLERANCE_KG = 0.1;

interface FigureFieldProps extends Omit<ComponentProps<typeof NumberField>, 'value'> {
  form: AnswerForm;
  name: 'birthYear' | 'height' | 'heightInches' | 'weight' | 'targetWeight' | 'kcalOverride';
}

function FigureField({ form, name, ...fieldProps }: FigureFieldProps): ReactNode {
  return (
    <NumberField
      value={form.draft[name]}
      onChangeText={(text) => form.updateDraft({ [name]: text })}
      onSubmitEditing={form.submit}
      error={form.error}
      autoFocus
      maxFontSizeMultiplier={1.3}
      style={styles.figure}
      testID={`${name}-input`}
      {...fieldProps}
    />
  );
}

export function NameField({ draft, error, updateDraft, submit }: AnswerForm): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('onboarding.name.label')}
      value={draft.displayName}
      onChangeText={(displayName) => updateDraft({ displayName })}
      onSubmitEditing={submit}
      error={error}
      autoFocus
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      testID="name-input"
    />
  );
}

export function BirthYearField(form: AnswerForm): ReactNode {
  const { t } = useTranslation();
  return <FigureField form={form} name="birthYear" label={t('onboarding.birthYear.label')} />;
}

export function HeightField(form: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const inchesRef = useRef<TextInput>(null);
  if (form.draft.unitSystem === 'metric') {
    return (
      <FigureField
        form={form}
        name="height"
        label={t('onboarding.height.label')}
        unit={t('onboarding.height.centimetreUnit')}
        decimal
      />
    );
  }
  return (
    <>
      <View style={styles.row}>
        <FigureField
          form={form}
          name="height"
          label={t('onboarding.height.feet')}
          unit={t('onboarding.height.feetUnit')}
          enterKeyHint="next"
          onSubmitEditing={() => inchesRef.current?.focus()}
          error={null}
          containerStyle={styles.column}
        />
        <FigureField
          form={form}
          name="heightInches"
          ref={inchesRef}
          label={t('onboarding.height.inches')}
          unit={t('onboarding.height.inchUnit')}
          error={null}
          autoFocus={false}
          containerStyle={styles.column}
        />
      </View>
      <FieldError message={form.error} />
    </>
  );
}

export function WeightField(form: AnswerForm): ReactNode {
  const { t } = useTranslation();
  return (
    <FigureField
      form={form}
      name="weight"
      label={t('onboarding.weight.label')}
      unit={getUnitLabels(form.draft.unitSystem).weight}
      decimal
    />
  );
}

export function TargetWeightField(form: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const { unitSystem, targetWeight } = form.draft;
  const { heightCm = 0, weightKg = 0 } = form.answers;
  const targetWeightKg = parseWeightKg(targetWeight, unitSystem) ?? 0;
  const differenceKg = Math.abs(targetWeightKg - weightKg);
  const direction = targetWeightKg < weightKg ? 'less' : 'more';
  const isHealthy = !form.error && targetWeightKg >= calculateMinHealthyWeightKg(heightCm);

  return (
    <>
      <FigureField
        form={form}
        name="targetWeight"
        label={t('onboarding.targetWeight.label')}
        unit={getUnitLabels(unitSystem).weight}
        decimal
      />
      {isHealthy && (
        <Notice
          variant="success"
          message={
            differenceKg < WEIGHT_TOLERANCE_KG
              ? t('onboarding.targetWeight.same')
              : t(`onboarding.targetWeight.${direction}`, {
                  difference: formatWeight(differenceKg, unitSystem),
                })
          }
        />
      )}
    </>
  );
}

export function CaloriesField(form: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const kcal = formatNumber(form.answers.recommendedKcalTarget ?? 0);
  return (
    <FigureField
      form={form}
      name="kcalOverride"
      label={t('onboarding.calories.label')}
      unit={t('onboarding.calories.unit')}
      placeholder={kcal}
      hint={t('onboarding.calories.hint', { kcal })}
    />
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: 68, fontSize: 32, fontWeight: '700' },
  row: { flexDirection: 'row', gap: spacing.card },
  column: { flex: 1 },
});
