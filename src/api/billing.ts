import { api, type PointsLedgerPage } from './generated';
import { createPageRequest, cursorPaging } from './paging';

export const { useLedgerPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    ledgerPages: build.infiniteQuery<PointsLedgerPage, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: createPageRequest('/points/ledger'),
      providesTags: ['points'],
    }),
  }),
});
