import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSessionManager } from '@/session/hooks';

import { type StepName, STEPS } from '../steps';
import { StepProgress } from './StepProgress';

interface StepLayoutProps {
  step: StepName;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, footer, children }: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const sessions = useSessionManager();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const header = (
    <ScreenHeader onBack={step === STEPS[0] ? () => setIsConfirmingSignOut(true) : undefined}>
      <StepProgress step={step} />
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
