import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { WalkListItem } from '@/sync/areas/walks';
import { formatDayLabel, toWholeMinutes } from '@/utils/dates';
import { formatDistance } from '@/utils/units';
import { getWalkName } from '@/utils/walks/walkName';

import { PathThumbnail } from './PathThumbnail';
import { useWalk } from '../hooks/useWalkRecords';

export function WalkRow({ walk }: { walk: WalkListItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { unitSystem } = useProfile();
  const today = useToday();
  const track = useWalk(walk.id)?.track;
  return (
    <ListRow
      leading={<PathThumbnail path={track} tone="steps" />}
      title={getWalkName(walk)}
      subtitle={`${formatDayLabel(walk.date, today)} · ${t('walks.minutes', { minutes: toWholeMinutes(walk.durationSec) })}`}
      value={formatDistance(walk.distanceM, unitSystem)}
      onPress={() => navigation.navigate('WalkSummary', { walkId: walk.id })}
    />
  );
}
