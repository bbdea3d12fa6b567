import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { type ActiveWalk, isRecording, isSignalLost, isTrackFull } from '@/utils/walks/activeWalk';

import { LocationNotice } from './LocationNotice';
import { useLocationAccess } from '../hooks/useLocationAccess';

/** The most serious problem of the walk in progress, if it has one. */
export function LiveNotice({ walk, nowMs }: { walk: ActiveWalk; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { problem, requestAccess } = useLocationAccess();
  // A one-time grant expires when the app is terminated mid-walk.
  useEffect(() => void requestAccess(), [requestAccess]);

  if (problem) return <LocationNotice problem={problem} />;
  if (isTrackFull(walk)) return <Notice variant="warning" message={t('walks.live.trackFull')} />;
  if (isSignalLost(walk, nowMs)) {
    return (
      <Notice
        variant="warning"
        icon={SatelliteDish}
        title={t('walks.live.signalLostTitle')}
        message={t('walks.live.signalLostMessage')}
      />
    );
  }
  if (isRecording(walk) && walk.progress?.isOffRoute) {
    return (
      <Notice
        variant="warning"
        title={t('walks.live.offRouteTitle')}
        message={t('walks.live.offRouteMessage')}
      />
    );
  }
  return null;
}
