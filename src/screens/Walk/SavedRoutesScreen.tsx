import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoRoutes } from './components/EmptyStates';
import { LocationNotice } from './components/LocationNotice';
import { RecordListScreen } from './components/RecordListScreen';
import { RouteRow } from './components/RouteRow';
import { useWalkLauncher } from './hooks/useWalkLauncher';
import { useRoutes } from './hooks/useWalkRecords';

export function SavedRoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const launcher = useWalkLauncher();
  return (
    <RecordListScreen
      title={t('walks.routes.title')}
      list={useRoutes()}
      renderRow={(route) => <RouteRow route={route} launcher={launcher} />}
      emptyState={<NoRoutes launcher={launcher} />}
      notice={<LocationNotice problem={launcher.problem} />}
    />
  );
}
