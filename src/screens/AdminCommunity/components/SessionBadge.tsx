import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveSessionState } from '@/api/generated';
import { Badge } from '@/components/Badge';

export const SESSION_TONES = {
  scheduled: 'primary',
  live: 'protein',
  ended: 'neutral',
  cancelled: 'neutral',
} as const;

export function SessionBadge({ state }: { state: LiveSessionState }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`community.sessions.states.${state}`)} tone={SESSION_TONES[state]} />;
}
