import BellRing from 'lucide-react-native/icons/bell-ring';
import Droplet from 'lucide-react-native/icons/droplet';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useServices } from '@/services/ServicesContext';

import { PermissionStep } from './PermissionStep';

interface NotificationsStepProps {
  onAnswer: (isGranted: boolean) => Promise<void>;
  saveError: unknown;
}

export function NotificationsStep(props: NotificationsStepProps): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  return (
    <PermissionStep
      step="notifications"
      icon={BellRing}
      tone="points"
      title={t('onboarding.notifications.title')}
      subtitle={t('onboarding.notifications.subtitle')}
      allowLabel={t('onboarding.notifications.allow')}
      requestPermission={() => push.register()}
      {...props}
    >
      <ListRow
        icon={Droplet}
        tone="water"
        {...t('onboarding.notifications.water', { returnObjects: true })}
      />
      <ListRow
        icon={Timer}
        tone="fasting"
        {...t('onboarding.notifications.fasting', { returnObjects: true })}
      />
    </PermissionStep>
  );
}
