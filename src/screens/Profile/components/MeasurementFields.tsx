import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/layout';
import { useServices } from '@/services/ServicesContext';
import { parseDecimal, parseWholeNumber } from '@/utils/numbers';
import {
  formatWeight,
  getUnitLabels,
  INCHES_PER_FOOT,
  toDisplayWeight,
  toFeetAndInches,
} from '@/utils/units';

import { parseHeightCm, parseWeightKg, type ProfileAnswers } from '../profileDraft';
import { calculateMinHealthyWeightKg, MIN_AGE, PROFILE_LIMITS, roundUpToTypedWeight } from '../profileLimits';
import type { AnswerForm } from '../useAnswerForm';
import { FigureField } from './FigureField';
import { RulerCard } from './RulerCard';

/** Where each ruler rests while its field is empty. None of these becomes an answer by itself. */
const RULER_DEFAULTS = { age: 35, heightCm: 165, weightKg: 70 };
/** Weights closer than this are described as the same. */
const WEIGHT_TOLERANCE_KG = 0.1;

function toTotalInches(heightCm: number): number {
  const { feet, inches } = toFeetAndInches(heightCm);
  return feet * INCHES_PER_FOOT + inches;
}

function splitInches(totalInches: number): { feet: number; inches: number } {
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function BirthYearField(form: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const currentYear = useServices().clock.now().getFullYear();
  return (
    <RulerCard
      value={parseWholeNumber(form.draft.birthYear)}
      defaultValue={currentYear - RULER_DEFAULTS.age}
      minimum={PROFILE_LIMITS.birthYear.minimum}
      maximum={currentYear - MIN_AGE}
      onChange={(year) => form.updateDraft({ birthYear: String(year) })}
      error={form.error}
    >
      <FigureField
        form={form}
        name="birthYear"
        label={t('onboarding.birthYear.label')}
        placeholder={t('onboarding.birthYear.placeholder')}
      />
    </RulerCard>
  );
}

function MetricHeightField(form: AnswerForm): ReactNode {
  const { t } = useTranslation();
  return (
    <RulerCard
      value={parseHeightCm(form.draft)}
      defaultValue={RULER_DEFAULTS.heightCm}
      {...PROFILE_LIMITS.heightCm}
      onChange={(heightCm) => form.updateDraft({ height: String(heightCm) })}
      error={form.error}
    >
      <FigureField
        form={form}
        name="height"
        label={t('onboarding.height.label')}
        unit={t('onboarding.height.centimetreUnit')}
        decimal
      />
    </RulerCard>
  );
}

function ImperialHeightField(form: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const inchesRef = useRef<TextInput>(null);
  const heightCm = parseHeightCm(form.draft);

  function changeHeight(totalInches: number) {
    const { feet, inches } = splitInches(totalInches);
    form.updateDraft({ height: String(feet), heightInches: String(inches) });
  }

  return (
    <RulerCard
      value={heightCm && toTotalInches(heightCm)}
      defaultValue={toTotalInches(RULER_DEFAULTS.heightCm)}
      // 100 cm rounds down to 3 ft 3 in, which is out of range.
      minimum={toTotalInches(PROFILE_LIMITS.heightCm.minimum) + 1}
      maximum={toTotalInches(PROFILE_LIMITS.heightCm.maximum)}
      labelInterval={6}
      formatLabel={(totalInches) => t('onboarding.height.rulerLabel', splitInches(totalInches))}
      onChange={changeHeight}
      error={form.error}
    >
      <View style={styles.row}>
        <FigureField
          form={form}
          name="height"
          label={t('onboarding.height.feet')}
          unit={t('onboarding.height.feetUnit')}
          enterKeyHint="next"
          onSubmitEditing={() => inchesRef.current?.focus()}
          containerStyle={styles.column}
        />
        <FigureField
          form={form}
          name="heightInches"
          ref={inchesRef}
          label={t('onboarding.height.inches')}
          unit={t('onboarding.height.inchUnit')}
          containerStyle={styles.column}
        />
      </View>
    </RulerCard>
  );
}

export function HeightField(form: AnswerForm): ReactNode {
  return form.draft.unitSystem === 'metric' ? (
    <MetricHeightField {...form} />
  ) : (
    <ImperialHeightField {...form} />
  );
}

interface WeightCardProps {
  form: AnswerForm;
  name: 'weight' | 'targetWeight';
  minimumKg: number;
  referenceKg?: number;
}

function WeightCard({ form, name, minimumKg, referenceKg }: WeightCardProps): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = form.draft;
  const toDisplay = (weightKg: number) => toDisplayWeight(weightKg, unitSystem);
  return (
    <RulerCard
      value={parseDecimal(form.draft[name])}
      defaultValue={toDisplay(referenceKg ?? RULER_DEFAULTS.weightKg)}
      minimum={toDisplay(roundUpToTypedWeight(minimumKg, unitSystem))}
      maximum={toDisplay(PROFILE_LIMITS.weightKg.maximum)}
      referenceValue={referenceKg && toDisplay(referenceKg)}
      onChange={(weight) => form.updateDraft({ [name]: String(weight) })}
      error={form.error}
    >
      <FigureField
        form={form}
        name={name}
        label={t(`onboarding.${name}.label`)}
        unit={getUnitLabels(unitSystem).weight}
        decimal
      />
    </RulerCard>
  );
}

export function WeightField(form: AnswerForm): ReactNode {
  return <WeightCard form={form} name="weight" minimumKg={PROFILE_LIMITS.weightKg.minimum} />;
}

function classifyTarget(targetWeightKg: number, answers: ProfileAnswers): 'same' | 'more' | 'less' | 'later' {
  const changeKg = targetWeightKg - (answers.weightKg ?? 0);
  if (Math.abs(changeKg) < WEIGHT_TOLERANCE_KG) return 'same';
  if (changeKg > 0) return 'more';
  return answers.isPregnantOrBreastfeeding ? 'later' : 'less';
}

export function TargetWeightField(form: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const { unitSystem, targetWeight } = form.draft;
  const { heightCm = 0, weightKg = 0 } = form.answers;
  const minimumKg = Math.max(PROFILE_LIMITS.weightKg.minimum, calculateMinHealthyWeightKg(heightCm));
  const targetWeightKg = parseWeightKg(targetWeight, unitSystem) ?? 0;
  const differenceKg = Math.abs(targetWeightKg - weightKg);
  const isAccepted = targetWeightKg >= minimumKg && targetWeightKg <= PROFILE_LIMITS.weightKg.maximum;

  return (
    <>
      <WeightCard form={form} name="targetWeight" minimumKg={minimumKg} referenceKg={weightKg} />
      {/* The same height is kept in every state, so that a sheet does not move under her finger. */}
      <View style={styles.feedback}>
        {isAccepted && (
          <Notice
            variant="success"
            message={t(`onboarding.targetWeight.${classifyTarget(targetWeightKg, form.answers)}`, {
              difference: formatWeight(differenceKg, unitSystem),
            })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  feedback: { minHeight: 64 },
});
