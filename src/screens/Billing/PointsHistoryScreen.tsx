import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLedgerPagesInfiniteQuery } from '@/api/billing';
import type { PointsLedgerEntry } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { WeekSection } from '@/components/WeekSection';
import { useToday } from '@/hooks/useClock';
import { groupByWeek } from '@/utils/weeks';

import { LedgerPlaceholder } from './components/LedgerPlaceholder';
import { LedgerRow } from './components/LedgerRow';
import { getLedgerDate } from './ledgerDate';

function sumEarnedPoints(entries: PointsLedgerEntry[]): number {
  return entries
    .filter(({ reason }) => reason === 'workout' || reason === 'walk' || reason === 'streak')
    .reduce((sum, { delta }) => sum + delta, 0);
}

export function PointsHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const ledger = useLedgerPagesInfiniteQuery();
  const weeks = groupByWeek(flattenPages(ledger.currentData), getLedgerDate);
  // The next page can add entries to the oldest loaded week.
  const partialWeekId = ledger.hasNextPage ? weeks.at(-1)?.id : undefined;

  return (
    <Screen header={<ScreenHeader title={t('billing.history.screenTitle')} />} scroll={false} padded={false}>
      <PagedList
        query={{
          ...ledger,
          currentData: ledger.currentData && { pages: [{ items: weeks, nextCursor: null }] },
        }}
        renderItem={({ id, items }) => (
          <WeekSection
            monday={id}
            total={
              id === partialWeekId
                ? undefined
                : t('billing.history.earned', { points: sumEarnedPoints(items) })
            }
          >
            {items.map((entry) => (
              <LedgerRow key={entry.id} entry={entry} today={today} />
            ))}
          </WeekSection>
        )}
        empty={<LedgerPlaceholder query={ledger} />}
      />
    </Screen>
  );
}
