import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonList } from '@/components/SkeletonList';
import type { RecordList } from '@/hooks/useRecords';
import { useRefresh } from '@/hooks/useRefresh';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { SyncNotice } from '@/screens/Status/SyncNotice';

import { NoRoutesRow, NoWalks } from './components/EmptyStates';
import { FreeWalkCard } from './components/FreeWalkCard';
import { LocationNotice } from './components/LocationNotice';
import { RouteRow } from './components/RouteRow';
import { WalkRow } from './components/WalkRow';
import { WeekDistanceCard } from './components/WeekDistanceCard';
import { useWalkLauncher } from './hooks/useWalkLauncher';
import { useRoutes, useWalks } from './hooks/useWalkRecords';

const PREVIEW_ROW_COUNT = 3;

interface SectionProps<Item> {
  title: string;
  list: RecordList<Item>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  onSeeAll: () => void;
  /** Shows above the rows. */
  children?: ReactNode;
}

function Section<Item>({
  title,
  list,
  renderRow,
  emptyState,
  onSeeAll,
  children,
}: SectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const rows = list.records.slice(0, PREVIEW_ROW_COUNT).map(renderRow);
  const placeholder = list.isLoading ? <SkeletonList count={2} /> : emptyState;
  const hasMore = list.records.length > PREVIEW_ROW_COUNT;
  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={hasMore ? t('common.seeAll') : undefined}
        onAction={onSeeAll}
      />
      {children}
      {rows.length > 0 ? <ListCard>{rows}</ListCard> : placeholder}
    </>
  );
}

export function WalkScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isRefreshing, refresh } = useRefresh();
  const launcher = useWalkLauncher();
  const routes = useRoutes();
  const walks = useWalks();

  const newRouteButton = (
    <Button
      label={t('walks.overview.newRoute')}
      icon={Plus}
      size="small"
      variant="tonal"
      disabled={launcher.problem !== null}
      onPress={launcher.createRoute}
    />
  );

  return (
    <Screen
      header={<ScreenTitle title={t('walks.title')} action={newRouteButton} />}
      refreshing={isRefreshing}
      onRefresh={refresh}
    >
      <SyncNotice />
      <LocationNotice problem={launcher.problem} />
      {!launcher.hasActiveWalk && <FreeWalkCard launcher={launcher} />}
      <Section
        title={t('walks.routes.title')}
        list={routes}
        renderRow={(route) => <RouteRow key={route.id} route={route} launcher={launcher} />}
        emptyState={<NoRoutesRow launcher={launcher} />}
        onSeeAll={() => navigation.navigate('SavedRoutes')}
      />
      <Section
        title={t('walks.history.title')}
        list={walks}
        renderRow={(walk) => <WalkRow key={walk.id} walk={walk} />}
        emptyState={<NoWalks />}
        onSeeAll={() => navigation.navigate('WalkHistory')}
      >
        {walks.records.length > 0 && <WeekDistanceCard walks={walks.records} />}
      </Section>
    </Screen>
  );
}
