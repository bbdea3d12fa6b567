import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLedgerPagesInfiniteQuery } from '@/api/billing';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToday } from '@/hooks/useClock';

import { LedgerPlaceholder } from './components/LedgerPlaceholder';
import { LedgerRow } from './components/LedgerRow';

export function PointsHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const ledger = useLedgerPagesInfiniteQuery();

  return (
    <Screen header={<ScreenHeader title={t('billing.history.screenTitle')} />} scroll={false} padded={false}>
      <PagedList
        query={ledger}
        renderItem={(entry) => (
          <Card style={styles.card}>
            <LedgerRow entry={entry} today={today} />
          </Card>
        )}
        empty={<LedgerPlaceholder query={ledger} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
