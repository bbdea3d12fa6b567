import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/services/ServicesContext';

import { ActiveFastControls } from './ActiveFastControls';
import { FastRing } from './FastRing';
import { PermissionNotice } from './PermissionNotice';
import { StartFastButton } from './StartFastButton';
import { useCurrentFast } from '../hooks/useFasts';
import { usePushPermission } from '../hooks/usePermissions';

const TICK_INTERVAL_MS = 1000;

export function FastTimerCard(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = usePushPermission();
  const fast = useCurrentFast(TICK_INTERVAL_MS);
  const { active, previous, isOffered } = fast;

  if (!isOffered && !active) {
    return (
      <EmptyState
        icon={Timer}
        tone="fasting"
        title={t('trackers.fasting.notOfferedTitle')}
        message={t('trackers.fasting.notOfferedMessage')}
      />
    );
  }
  return (
    <>
      <Card>
        <FastRing fast={fast} />
        {active ? (
          <ActiveFastControls active={active} previous={previous} />
        ) : (
          <StartFastButton onStarted={permission.request} />
        )}
      </Card>
      {active && (
        <PermissionNotice
          permission={permission}
          message={t('trackers.fasting.blocked')}
          requestLabel={t('trackers.reminders.allow')}
          openSettings={push.openSettings}
        />
      )}
    </>
  );
}
