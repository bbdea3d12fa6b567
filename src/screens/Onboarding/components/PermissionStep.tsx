import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/api/apiError';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import type { Tone } from '@/constants/colors';
import { useServices } from '@/services/ServicesContext';

import type { StepName } from '../steps';
import { StepLayout } from './StepLayout';

interface PermissionStepProps {
  step: StepName;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  allowLabel: string;
  requestPermission: () => Promise<boolean>;
  onAnswer: (isGranted: boolean) => Promise<void> | void;
  saveError?: unknown;
  /** The rows that list the permission's benefits. */
  children: ReactNode;
}

export function PermissionStep({
  step,
  icon,
  tone,
  title,
  subtitle,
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
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} size={88} round />
      </View>
      <Heading title={title} subtitle={subtitle} align="center" />
      <ListCard>{children}</ListCard>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  icon: { flexGrow: 0.3, alignItems: 'center', justifyContent: 'flex-end' },
});
