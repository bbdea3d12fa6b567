import {
  type AdminVideoPage,
  api,
  type ListAdminVideosApiArg,
  type ListVideosApiArg,
  type VideoPage,
} from './generated';
import { createPageRequest, cursorPaging } from './paging';

export const videosApi = api.injectEndpoints({
  endpoints: (build) => ({
    videoPages: build.infiniteQuery<VideoPage, ListVideosApiArg, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: createPageRequest('/videos'),
      providesTags: ['videos'],
    }),
    adminVideoPages: build.infiniteQuery<AdminVideoPage, ListAdminVideosApiArg, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: createPageRequest('/admin/videos'),
      providesTags: ['videos'],
    }),
  }),
});

export const { useVideoPagesInfiniteQuery, useAdminVideoPagesInfiniteQuery } = videosApi;
