import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useServices } from '@/services/ServicesContext';

import type { StepName } from '../steps';
import { StepLayout } from './StepLayout';

interface PermissionStepProps {
  step: StepName;
  allowLabel: string;
  requestPermission: () => Promise<boolean>;
  onAnswer: (isGranted: boolean) => Promise<void> | void;
  saveError?: unknown;
  children: ReactNode;
}

export function PermissionStep({
  step,
  allowLabel,
  requestPermission,
  onAnswer,
  saveError,
  children,
}: PermissionStepProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [pendingChoice, setPendingChoice] = useState<'allow' | 'skip' | null>(null);

  async function submitChoice(choice: 'allow' | 'skip') {
    if (pendingChoice) return;
    setPendingChoice(choice);
    // A failing system prompt counts as a refusal, so that it cannot block Onboarding.
    const isGranted =
      choice === 'allow' && (await requestPermission().catch(crashReporter.reportError)) === true;
    await onAnswer(isGranted);
    setPendingChoice(null);
  }

  const footer = (
    <>
      {saveError ? <Notice variant="error" message={describeError(saveError)} /> : null}
      <Button
        label={allowLabel}
        loading={pendingChoice === 'allow'}
        onPress={() => void submitChoice('allow')}
      />
      <Button
        label={t('common.notNow')}
        variant="ghost"
        loading={pendingChoice === 'skip'}
        onPress={() => void submitChoice('skip')}
      />
    </>
  );

  return (
    <StepLayout step={step} footer={footer}>
      {children}
    </StepLayout>
  );
}
