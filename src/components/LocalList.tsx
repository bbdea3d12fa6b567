import type { ReactElement, ReactNode } from 'react';

import { PagedList } from './PagedList';

interface LocalListProps<Item> {
  /** Undefined while they load. */
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
}

const doNothing = (): void => undefined;

/** A PagedList of items that are all on the phone. Pull to refresh runs a sync. */
export function LocalList<Item extends { id: string }>({
  items,
  ...listProps
}: LocalListProps<Item>): ReactNode {
  const query = {
    currentData: items && { pages: [{ items, nextCursor: null }] },
    isFetching: false,
    hasNextPage: false,
    fetchNextPage: doNothing,
    refetch: doNothing,
  };
  return <PagedList query={query} skeletonHeight={76} {...listProps} />;
}
