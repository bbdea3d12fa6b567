import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLedgerPagesInfiniteQuery } from '@/api/billing';
import { flattenPages } from '@/api/paging';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToday } from '@/hooks/useClock';
import { useRefresh } from '@/hooks/useRefresh';

import { LedgerPlaceholder } from './components/LedgerPlaceholder';
import { LedgerRow } from './components/LedgerRow';

export function PointsHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const ledger = useLedgerPagesInfiniteQuery();
  const { isRefreshing, refresh } = useRefresh(ledger.refetch);

  return (
    <Screen
      header={<ScreenHeader title={t('billing.history.screenTitle')} />}
      scroll={false}
      background="card"
    >
      <FlashList
        data={flattenPages(ledger.data)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} today={today} divider />}
        ListEmptyComponent={<LedgerPlaceholder query={ledger} />}
        showsVerticalScrollIndicator={false}
        onEndReached={() => ledger.hasNextPage && void ledger.fetchNextPage()}
        refreshing={isRefreshing}
        onRefresh={refresh}
      />
    </Screen>
  );
}
