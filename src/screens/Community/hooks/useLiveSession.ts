import { useTranslation } from 'react-i18next';

import type { LiveSessionDetails } from '@/api/generated';
import { useNow } from '@/hooks/useClock';
import { formatCountdown, formatSessionStart } from '@/utils/community/times';

const COUNTDOWN_INTERVAL_MS = 15_000;

interface LiveSessionView {
  /** Null when nothing is scheduled. */
  session: LiveSessionDetails | null;
  /** "Live now", or the time until the start. */
  status: string | null;
  title: string;
  details: string;
}

/** Describes the next session, and keeps its countdown current. */
export function useLiveSession(session: LiveSessionDetails | null): LiveSessionView {
  const { t } = useTranslation();
  const now = useNow(COUNTDOWN_INTERVAL_MS);

  // A cached session may have expired while the phone was offline.
  if (!session || new Date(session.expiresAt) <= now) {
    return {
      session: null,
      status: null,
      title: t('community.live.noneTitle'),
      details: t('community.live.none'),
    };
  }
  const startsAt = new Date(session.startsAt);
  const isLive = session.state === 'live';
  return {
    session,
    status: isLive ? t('community.live.liveNow') : formatCountdown(startsAt, now),
    title: isLive ? t('community.live.onAir') : formatSessionStart(startsAt, now),
    details: t('community.live.questionCount', { count: session.questionCount }),
  };
}
