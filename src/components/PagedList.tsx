import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { describeError } from '@/api/apiError';
import { flattenPages, type Page } from '@/api/paging';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useRefresh } from '@/hooks/useRefresh';

import { Notice } from './Notice';
import { QueryError } from './QueryError';
import { SkeletonList } from './SkeletonList';

/** The part of an infinite query's result that the list uses. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'maintainVisibleContentPosition'> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
  skeletonHeight?: number;
  /** Refetches what the header shows, on pull to refresh. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** Cards from an infinite query, with its loading, empty and error states. Use it in an unpadded, fixed Screen. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  empty,
  skeletonHeight,
  onRefresh,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRefresh(query.refetch, () => onRefresh?.());
  const error = query.isFetching ? undefined : query.error;

  function renderPlaceholder(): ReactElement {
    if (query.currentData) return empty;
    if (error) return <QueryError error={error} onRetry={query.refetch} />;
    return <SkeletonList count={3} itemHeight={skeletonHeight} />;
  }

  function renderFooter(): ReactElement | null {
    if (!query.hasNextPage) return null;
    if (!error) return <SkeletonList count={1} itemHeight={skeletonHeight} />;
    return (
      <Notice
        variant="warning"
        message={describeError(error)}
        actionLabel={t('common.retry')}
        onAction={query.fetchNextPage}
      />
    );
  }

  return (
    <FlashList
      data={flattenPages(query.currentData)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      // FlashList calls this again after each render at the end, which would retry a failure in a loop.
      onEndReached={() => query.hasNextPage && !query.error && query.fetchNextPage()}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} colors={[colors.primary]} />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { gap: spacing.card, paddingBottom: spacing.card },
  separator: { height: spacing.card },
  footer: { paddingTop: spacing.card },
});
