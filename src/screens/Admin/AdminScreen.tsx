import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Package from 'lucide-react-native/icons/package';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community';
import { useGetNextLiveSessionQuery } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/constants/layout';
import { useRefresh } from '@/hooks/useRefresh';
import type { ScreenProps } from '@/navigation/types';

import { NextSessionCard } from './components/NextSessionCard';

type ToolRoute = 'AdminLiveSessions' | 'AdminModeration' | 'AdminPackages' | 'AdminRecipes' | 'AdminVideos';

/** The tools do not depend on the two queries, so a failed one only omits its card or badge. */
export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation();
  const nextSession = useGetNextLiveSessionQuery();
  const reports = communityApi.useModerationPagesInfiniteQuery();
  const { isRefreshing, refresh } = useRefresh(nextSession.refetch, reports.refetch);
  const reportCount = flattenPages(reports.data).length;
  const reportLabel = t(reports.hasNextPage ? 'admin.manyToReview' : 'admin.toReview', { reportCount });

  const getToolProps = (route: ToolRoute) => ({
    title: t(`admin.${route}.title`),
    subtitle: t(`admin.${route}.description`),
    chevron: true,
    onPress: () => navigation.navigate(route),
  });

  return (
    <Screen header={<ScreenHeader title={t('admin.title')} />} refreshing={isRefreshing} onRefresh={refresh}>
      {nextSession.isLoading && <Skeleton height={160} radius={radii.featured} />}
      {nextSession.data && <NextSessionCard session={nextSession.data.session} />}
      <SectionHeader title={t('admin.community')} />
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          tone="fasting"
          trailing={reportCount > 0 && <Badge tone="warning" label={reportLabel} />}
          {...getToolProps('AdminModeration')}
        />
        <ListRow icon={Radio} tone="protein" {...getToolProps('AdminLiveSessions')} />
      </ListCard>
      <SectionHeader title={t('admin.content')} />
      <ListCard>
        <ListRow icon={Clapperboard} tone="primary" {...getToolProps('AdminVideos')} />
        <ListRow icon={Package} tone="points" {...getToolProps('AdminPackages')} />
        <ListRow icon={ChefHat} tone="fat" {...getToolProps('AdminRecipes')} />
      </ListCard>
    </Screen>
  );
}
