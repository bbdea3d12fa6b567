import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteRecord } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatDistance } from '@/utils/units';
import { estimateWalkingMinutes } from '@/utils/walks/estimates';

import { PathThumbnail } from './PathThumbnail';
import type { WalkLauncher } from '../hooks/useWalkLauncher';

export function RouteRow({ route, launcher }: { route: RouteRecord; launcher: WalkLauncher }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { unitSystem } = useProfile();
  return (
    <ListRow
      leading={<PathThumbnail path={route.points} tone="primary" />}
      title={route.name}
      subtitle={t('walks.routes.caption', {
        distance: formatDistance(route.distanceM, unitSystem),
        minutes: estimateWalkingMinutes(route.distanceM),
      })}
      onPress={() => navigation.navigate('RouteBuilder', { routeId: route.id })}
      action={
        <IconButton
          icon={Play}
          label={t('walks.routes.start', { name: route.name })}
          variant="tonal"
          filled
          size={40}
          disabled={launcher.hasActiveWalk || launcher.problem !== null}
          onPress={() => launcher.startWalk(route)}
        />
      }
    />
  );
}
