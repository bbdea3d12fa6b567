import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { useProfile } from '@/hooks/useProfile';
import { AnswerField } from '@/screens/Profile/components/AnswerField';
import type { Question } from '@/screens/Profile/parseAnswer';
import { useAnswerForm } from '@/screens/Profile/useAnswerForm';
import { useCurrentWeightKg } from '@/screens/Trackers/hooks/useWeights';

import { useChangeProfile } from '../hooks/useChangeProfile';

interface AnswerSheetProps {
  question: Question;
  onClose: () => void;
}

export function AnswerSheet({ question, onClose }: AnswerSheetProps): ReactNode {
  const { t } = useTranslation();
  const changeProfile = useChangeProfile();
  const answers = { ...useProfile(), weightKg: useCurrentWeightKg() };
  const form = useAnswerForm(question, answers, async (patch) => {
    if (await changeProfile(patch)) onClose();
  });
  return (
    <BottomSheet
      visible
      title={t(`onboarding.${question}.title`)}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <AnswerField question={question} form={form} />
    </BottomSheet>
  );
}
