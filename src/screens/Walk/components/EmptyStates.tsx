import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';

import type { WalkLauncher } from '../hooks/useWalkLauncher';

export function NoRoutes(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Route} title={t('walks.routes.emptyTitle')} message={t('walks.routes.emptyMessage')} />
  );
}

/** The one-row form of `NoRoutes`, which leaves room for her recent walks below it. */
export function NoRoutesRow({ launcher }: { launcher: WalkLauncher }): ReactNode {
  const { t } = useTranslation();
  const canCreate = launcher.problem === null;
  return (
    <ListCard>
      <ListRow
        icon={Route}
        tone="primary"
        title={t(canCreate ? 'walks.routes.create' : 'walks.routes.emptyTitle')}
        subtitle={t('walks.routes.emptyMessage')}
        chevron={canCreate}
        onPress={canCreate ? launcher.createRoute : undefined}
      />
    </ListCard>
  );
}

export function NoWalks(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Footprints}
      tone="steps"
      title={t('walks.history.emptyTitle')}
      message={t('walks.history.emptyMessage')}
    />
  );
}
