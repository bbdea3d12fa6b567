import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLedgerPagesInfiniteQuery } from '@/api/billing';
import { useGetPointsQuery } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { ListCard } from '@/components/ListCard';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { useToday } from '@/hooks/useClock';
import { useRefresh } from '@/hooks/useRefresh';
import type { ScreenProps } from '@/navigation/types';
import { SyncNotice } from '@/screens/Status/SyncNotice';

import { BalanceCard } from './components/BalanceCard';
import { LedgerPlaceholder } from './components/LedgerPlaceholder';
import { LedgerRow } from './components/LedgerRow';
import { PointsPacks } from './components/PointsPacks';
import { StreakCard } from './components/StreakCard';
import { WaysToEarn } from './components/WaysToEarn';

const RECENT_ENTRY_COUNT = 3;

export function PointsScreen({ navigation, route }: ScreenProps<'Points'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: summary, error, refetch } = useGetPointsQuery();
  const ledger = useLedgerPagesInfiniteQuery();
  const { isRefreshing, refresh } = useRefresh(refetch, ledger.refetch);
  const isForPackage = route.params?.isForPackage ?? false;
  const openPackages = (): void =>
    navigation.popTo('Main', { screen: 'Plan', params: { section: 'packages' } });
  const entries = flattenPages(ledger.data);

  return (
    <Screen
      header={<ScreenHeader title={t('billing.points.title')} />}
      refreshing={isRefreshing}
      onRefresh={refresh}
    >
      {!summary &&
        (error ? (
          <QueryError error={error} onRetry={refresh} />
        ) : (
          <SkeletonList count={3} itemHeight={160} />
        ))}
      {summary && (
        <>
          <SyncNotice />
          <BalanceCard
            balance={summary.balance}
            actionLabel={t(isForPackage ? 'billing.points.backToPackage' : 'billing.points.redeem')}
            onAction={isForPackage ? navigation.goBack : openPackages}
          />
          {isForPackage && <PointsPacks />}
          <StreakCard summary={summary} />
          <SectionHeader
            title={t('billing.history.title')}
            actionLabel={entries.length > RECENT_ENTRY_COUNT ? t('common.seeAll') : undefined}
            onAction={() => navigation.navigate('PointsHistory')}
          />
          {entries.length === 0 ? (
            <LedgerPlaceholder query={ledger} />
          ) : (
            <ListCard>
              {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
                <LedgerRow key={entry.id} entry={entry} today={today} />
              ))}
            </ListCard>
          )}
          <WaysToEarn rules={summary.rules} />
          {!isForPackage && <PointsPacks />}
        </>
      )}
    </Screen>
  );
}
