import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useMember } from '@/session/hooks';
import { requestHealthAccess } from '@/trackers/healthAccess';

import { PermissionStep } from './PermissionStep';

interface HealthStepProps {
  onAnswer: (isGranted: boolean) => void;
}

export function HealthStep({ onAnswer }: HealthStepProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const store = t(Platform.OS === 'ios' ? 'onboarding.health.apple' : 'onboarding.health.android');
  return (
    <PermissionStep
      step="health"
      icon={HeartPulse}
      tone="protein"
      title={t('onboarding.health.title', { store })}
      subtitle={t('onboarding.health.subtitle')}
      allowLabel={t('onboarding.health.allow')}
      requestPermission={() => requestHealthAccess(member)}
      onAnswer={onAnswer}
    >
      <ListRow icon={Footprints} tone="steps" {...t('onboarding.health.steps', { returnObjects: true })} />
      <ListRow icon={RefreshCw} tone="water" {...t('onboarding.health.save', { returnObjects: true })} />
      <ListRow
        icon={ShieldCheck}
        tone="primary"
        {...t('onboarding.health.control', { returnObjects: true })}
      />
    </PermissionStep>
  );
}
