import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { flattenPages } from '@/api/paging';
import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { PagedList, type PagedQuery } from './PagedList';

const ROW_SKELETON_HEIGHT = 190;

export interface GridRow<Item> {
  id: string;
  items: Item[];
}

interface PagedGridProps<Item> extends Pick<
  ComponentProps<typeof PagedList<GridRow<Item>>>,
  'header' | 'empty' | 'ref'
> {
  query: PagedQuery<Item>;
  /** Give the card `flex: 1`, so that the cards of a row have one height. */
  renderItem: (item: Item) => ReactElement;
}

/** A PagedList in two columns, or in one when the text is large. */
export function PagedGrid<Item extends { id: string }>({
  query,
  renderItem,
  ...listProps
}: PagedGridProps<Item>): ReactNode {
  const columnCount = useIsTextLarge() ? 1 : 2;
  const items = flattenPages(query.currentData);
  const rows = items.flatMap(({ id }, index) =>
    index % columnCount === 0 ? { id, items: items.slice(index, index + columnCount) } : [],
  );

  function renderRow(row: GridRow<Item>): ReactElement {
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, column) => {
          const item = row.items[column];
          return (
            <View key={item?.id ?? column} style={styles.cell}>
              {item && renderItem(item)}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <PagedList
      // FlashList's measured layouts do not apply to another column count.
      key={columnCount}
      query={{ ...query, currentData: query.currentData && { pages: [{ items: rows, nextCursor: null }] } }}
      renderItem={renderRow}
      skeletonHeight={ROW_SKELETON_HEIGHT}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.card },
  cell: { flex: 1, flexDirection: 'row' },
});
