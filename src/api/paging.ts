import type { ApiRequest } from './baseApi';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The `infiniteQueryOptions` of every `{ items, nextCursor }` list. */
export const cursorPaging = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

type PageRequestBuilder = (page: { queryArg: object | void; pageParam: string | null }) => ApiRequest;

/** Returns the `query` function of an infinite query over `url`. */
export function createPageRequest(url: string): PageRequestBuilder {
  return ({ queryArg, pageParam }) => ({
    url,
    params: { ...queryArg, cursor: pageParam },
  });
}

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
