import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveSessionState } from '@/api/generated';
import { Badge } from '@/components/Badge';

const STATE_TONES = {
  scheduled: 'primary',
  live: 'destructive',
  ended: 'neutral',
  cancelled: 'neutral',
} as const;

export function SessionBadge({ state }: { state: LiveSessionState }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`community.sessions.states.${state}`)} tone={STATE_TONES[state]} />;
}
