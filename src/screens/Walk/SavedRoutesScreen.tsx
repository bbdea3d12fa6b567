import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { LocalList } from '@/components/LocalList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { NoRoutes } from './components/EmptyStates';
import { LocationNotice } from './components/LocationNotice';
import { RouteRow } from './components/RouteRow';
import { useWalkLauncher } from './hooks/useWalkLauncher';
import { useRoutes } from './hooks/useWalkRecords';

export function SavedRoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const launcher = useWalkLauncher();
  const { records: routes, isLoading } = useRoutes();
  return (
    <Screen
      header={<ScreenHeader title={t('walks.routes.title')} />}
      footer={
        <Button
          label={t('walks.overview.newRoute')}
          icon={Plus}
          disabled={launcher.problem !== null}
          onPress={launcher.createRoute}
        />
      }
      scroll={false}
      padded={false}
    >
      <LocalList
        items={isLoading ? undefined : routes}
        header={launcher.problem && <LocationNotice problem={launcher.problem} />}
        empty={<NoRoutes />}
        renderItem={(route) => (
          <ListCard>
            <RouteRow route={route} launcher={launcher} />
          </ListCard>
        )}
      />
    </Screen>
  );
}
