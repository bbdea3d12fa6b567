import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/layout';
import { useSessionManager } from '@/session/hooks';

import { type StepName, STEPS } from '../steps';

interface StepLayoutProps {
  step: StepName;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, footer, children }: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const sessions = useSessionManager();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const stepNumber = STEPS.indexOf(step) + 1;

  const header = (
    <ScreenHeader
      onBack={stepNumber === 1 ? () => setIsConfirmingSignOut(true) : undefined}
      action={
        <AppText variant="caption" style={styles.count}>
          {t('onboarding.progress', { step: stepNumber, stepCount: STEPS.length })}
        </AppText>
      }
    >
      <ProgressBar progress={stepNumber / STEPS.length} label={t('onboarding.progressLabel')} height={6} />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={footer}>
      {children}
      <ConfirmDialog
        visible={isConfirmingSignOut}
        title={t('onboarding.leave.title')}
        message={t('onboarding.leave.message')}
        confirmLabel={t('onboarding.leave.confirm')}
        onConfirm={() => void sessions.signOut()}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.sm },
});
