import { addHours } from 'date-fns/addHours';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/services/ServicesContext';
import { formatTime, toLocalDate } from '@/utils/dates';
import { FAST_TARGET_HOURS } from '@/utils/trackers/fasting';

import { ActiveFastControls } from './ActiveFastControls';
import { FastRing } from './FastRing';
import { PermissionNotice } from './PermissionNotice';
import { StartFastButton } from './StartFastButton';
import { formatRelativeDay } from '../format';
import { useCurrentFast } from '../hooks/useFasts';
import { usePushPermission } from '../hooks/usePermissions';

const TICK_INTERVAL_MS = 1000;

export function FastTimerCard(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = usePushPermission();
  const fast = useCurrentFast(TICK_INTERVAL_MS);
  const { active, previous, eatingWindowEnd, isOffered, now } = fast;
  const previewEndAt = addHours(now, FAST_TARGET_HOURS);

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
          <>
            <AppText variant="small" align="center">
              {eatingWindowEnd
                ? t('trackers.fasting.completeMessage')
                : t('trackers.fasting.endPreview', {
                    day: formatRelativeDay(previewEndAt, toLocalDate(now)),
                    time: formatTime(previewEndAt),
                  })}
            </AppText>
            <StartFastButton onStarted={permission.request} />
          </>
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
