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
import { StepLayout } from './StepLayout';

interface QuestionStepProps {
  step: QuestionStepName;
  answers: ProfileAnswers;
  onAnswer: (patch: ProfilePatch) => void;
}

export function QuestionStep({ step, answers, onAnswer }: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const form = useAnswerForm(step, answers, onAnswer);
  return (
    <StepLayout step={step} footer={<Button label={t('common.continue')} onPress={form.submit} />}>
      <Heading title={t(`onboarding.${step}.title`)} subtitle={t(`onboarding.${step}.subtitle`)} />
      <AnswerField question={step} form={form} />
      {(step === 'height' || step === 'weight') && (
        <UnitSystemControl
          value={form.draft.unitSystem}
          onChange={(unitSystem) => form.updateDraft(convertDraft(form.draft, unitSystem))}
        />
      )}
    </StepLayout>
  );
}
