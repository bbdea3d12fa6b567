import { api, type PackagePage, type PointsLedgerPage } from './generated';
import { createPageRequest, cursorPaging } from './paging';

export const {
  useAdminPackagePagesInfiniteQuery,
  useLedgerPagesInfiniteQuery,
  usePackagePagesInfiniteQuery,
} = api
  // A package's detail includes her available points, which purchases and reservations change.
  .enhanceEndpoints({ endpoints: { getPackage: { providesTags: ['packages', 'points', 'billing'] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      ledgerPages: build.infiniteQuery<PointsLedgerPage, void, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: createPageRequest('/points/ledger'),
        providesTags: ['points'],
      }),
      packagePages: build.infiniteQuery<PackagePage, void, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: createPageRequest('/packages'),
        providesTags: ['packages'],
      }),
      adminPackagePages: build.infiniteQuery<PackagePage, void, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: createPageRequest('/admin/packages'),
        providesTags: ['packages'],
      }),
    }),
  });
