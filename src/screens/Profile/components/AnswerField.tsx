import type { ComponentType, ReactNode } from 'react';

import type { Question } from '../parseAnswer';
import type { AnswerForm } from '../useAnswerForm';
import { GoalField, LevelField, LowImpactField, PregnancyField } from './ChoiceFields';
import { BirthYearField, HeightField, TargetWeightField, WeightField } from './MeasurementFields';
import { CaloriesField, NameField } from './TypedFields';
import { WaterField } from './WaterField';

const FIELDS: Record<Question, ComponentType<AnswerForm>> = {
  name: NameField,
  goal: GoalField,
  level: LevelField,
  lowImpact: LowImpactField,
  pregnancy: PregnancyField,
  birthYear: BirthYearField,
  height: HeightField,
  weight: WeightField,
  targetWeight: TargetWeightField,
  water: WaterField,
  calories: CaloriesField,
};

interface AnswerFieldProps {
  question: Question;
  form: AnswerForm;
}

export function AnswerField({ question, form }: AnswerFieldProps): ReactNode {
  const Field = FIELDS[question];
  return <Field {...form} />;
}
