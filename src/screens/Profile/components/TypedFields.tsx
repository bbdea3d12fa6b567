import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/TextField';
import { formatNumber } from '@/utils/numbers';

import type { AnswerForm } from '../useAnswerForm';
import { FigureField } from './FigureField';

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
      error={form.error}
      autoFocus
    />
  );
}
