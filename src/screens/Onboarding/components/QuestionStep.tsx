import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfilePatch } from '@/api/generated';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { AnswerField } from '@/screens/Profile/components/AnswerField';
import { UnitSystemControl } from '@/screens/Profile/components/UnitSystemControl';
import { convertDraft, type ProfileAnswers } from '@/screens/Profile/profileDraft';
import { useAnswerForm } from '@/screens/Profile/useAnswerForm';

import type { QuestionStepName } from '../steps';
import { CoachNote } from './CoachNote';
import { StepLayout } from './StepLayout';

/** The coach is already on these steps' options. */
const ILLUSTRATED_STEPS: QuestionStepName[] = ['goal', 'level', 'lowImpact'];

interface QuestionStepProps {
  step: QuestionStepName;
  answers: ProfileAnswers;
  onAnswer: (patch: ProfilePatch) => void;
}

export function QuestionStep({ step, answers, onAnswer }: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const form = useAnswerForm(step, answers, (patch, clearEdits) => {
    onAnswer(patch);
    // The step stays mounted under the next one, which may change this answer or its units.
    clearEdits();
  });
  const subtitle = t(`onboarding.${step}.subtitle`);
  const hasPictures = ILLUSTRATED_STEPS.includes(step);
  return (
    <StepLayout step={step} footer={<Button label={t('common.continue')} onPress={form.submit} />}>
      <Heading title={t(`onboarding.${step}.title`)} subtitle={hasPictures ? subtitle : undefined} />
      {!hasPictures && <CoachNote message={subtitle} />}
      {(step === 'height' || step === 'weight') && (
        <UnitSystemControl
          value={form.draft.unitSystem}
          onChange={(unitSystem) => form.updateDraft(convertDraft(form.draft, unitSystem))}
        />
      )}
      <AnswerField question={step} form={form} />
    </StepLayout>
  );
}
