import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/Divider';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { spacing } from '@/constants/layout';
import type { RecordList } from '@/hooks/useRecords';
import { useRefresh } from '@/hooks/useRefresh';

interface RecordListScreenProps<Item> {
  title: string;
  list: RecordList<Item>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

export function RecordListScreen<Item extends { id: string }>(props: RecordListScreenProps<Item>): ReactNode {
  const { title, list, renderRow, emptyState } = props;
  const { isRefreshing, refresh } = useRefresh();
  return (
    <Screen header={<ScreenHeader title={title} />} background="card" scroll={false} padded={false}>
      <FlashList
        data={list.records}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={list.isLoading ? <SkeletonList /> : emptyState}
        refreshing={isRefreshing}
        onRefresh={refresh}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
