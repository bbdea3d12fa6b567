import { type ReactNode, useMemo } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import type { ScreenProps } from '@/navigation/types';
import { convertTrackToRoute } from '@/utils/walks/routeEditor';

import { RouteEditor } from './components/RouteEditor';
import { useRoutes, useWalk } from './hooks/useWalkRecords';

export function RouteBuilderScreen({ route: { params } }: ScreenProps<'RouteBuilder'>): ReactNode {
  const routes = useRoutes();
  const sourceWalk = useWalk(params?.walkId);
  const walkedPath = useMemo(() => convertTrackToRoute(sourceWalk?.track ?? []), [sourceWalk]);

  if (routes.isLoading || sourceWalk === undefined) {
    return (
      <Screen header={<ScreenHeader />}>
        <Skeleton height={360} />
      </Screen>
    );
  }
  const savedRoute = routes.records.find(({ id }) => id === params?.routeId);
  return <RouteEditor savedRoute={savedRoute} initialPath={savedRoute?.points ?? walkedPath} />;
}
