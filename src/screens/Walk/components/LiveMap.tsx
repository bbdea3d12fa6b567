import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapLine, MapMarker } from '@/services/MapView';
import { useServices } from '@/services/ServicesContext';
import type { Coordinate } from '@/utils/geo/types';
import type { ActiveWalk } from '@/utils/walks/activeWalk';

import { RecentreButton } from './RecentreButton';
import { buildActiveWalkLines } from './trackLines';

const NO_FOCUS: Coordinate[] = [];

export function LiveMap({ walk }: { walk: ActiveWalk }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [isFollowing, setIsFollowing] = useState(true);
  const { position, progress, fullChunks, lastChunk } = walk;
  const routePoints = walk.session.route?.points;

  const center = position ?? routePoints?.[0];
  const focus = useMemo(() => (isFollowing && center ? [center] : NO_FOCUS), [isFollowing, center]);

  const routeLines: MapLine[] = routePoints ? [{ id: 'route', path: routePoints, kind: 'planned' }] : [];
  const candidateMarkers = [
    { kind: 'start', coordinate: (fullChunks[0] ?? lastChunk)[0], label: t('walks.map.start') },
    {
      kind: 'waypoint',
      coordinate: routePoints?.[progress?.nextIndex ?? 0],
      label: t('walks.map.nextPoint'),
    },
    { kind: 'position', coordinate: position, label: t('walks.map.position') },
  ] as const;
  const markers = candidateMarkers.flatMap(({ kind, coordinate, label }): MapMarker[] =>
    coordinate ? [{ id: kind, kind, coordinate, label }] : [],
  );

  return (
    <>
      <MapView
        accessibilityLabel={t('walks.map.label')}
        focus={focus}
        lines={[...routeLines, ...buildActiveWalkLines(walk)]}
        markers={markers}
        onPan={() => setIsFollowing(false)}
      />
      {!isFollowing && <RecentreButton onPress={() => setIsFollowing(true)} />}
    </>
  );
}
