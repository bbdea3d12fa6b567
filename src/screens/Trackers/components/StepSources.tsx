import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';
import { hasRequestedHealthAccess } from '@/trackers/healthAccess';
import { getStepCounter } from '@/trackers/StepCounter';

import { useHealthPermission } from '../hooks/usePermissions';
import { useStepStatus } from '../hooks/useSteps';

/** Offers the sources of steps that are not in use: the health store, and the phone's pedometer. */
export function StepSources(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { healthStore, pedometer, crashReporter } = member.services;
  const healthPermission = useHealthPermission();
  const [hasRequested] = useStoredValue(hasRequestedHealthAccess);
  const status = useStepStatus();
  if (status === 'loading' || status === 'healthStore') return null;
  const store = t(`trackers.health.${healthStore.name}`);

  async function enablePedometer(): Promise<void> {
    await pedometer.requestAccess();
    await getStepCounter(member).refresh();
  }

  const openStore = (): void => void healthStore.openSettings().catch(crashReporter.reportError);

  return (
    <ListCard>
      <ListRow
        icon={HeartPulse}
        tone="protein"
        title={t(`trackers.health.${hasRequested ? 'open' : 'connect'}`, { store })}
        subtitle={t(`trackers.steps.${hasRequested ? 'noStoreData' : 'storeBenefit'}`)}
        chevron
        onPress={hasRequested ? openStore : healthPermission.request}
      />
      {status === 'undetermined' && (
        <ListRow
          icon={Smartphone}
          tone="steps"
          title={t('trackers.steps.usePhone')}
          subtitle={t('trackers.steps.phoneBenefit')}
          chevron
          onPress={() => void enablePedometer().catch(crashReporter.reportError)}
        />
      )}
    </ListCard>
  );
}
