import type { AppStore } from '@/store/createStore';

import {
  type AdminVideoPage,
  api,
  type ListAdminVideosApiArg,
  type ListVideosApiArg,
  type VideoDetail,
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

/** Bypasses the cache, whose `streamUrl` may have expired. Rejects when the video is locked. */
export async function fetchPlayableVideo(
  store: AppStore,
  videoId: string,
): Promise<VideoDetail & { streamUrl: string }> {
  const request = api.endpoints.getVideo.initiate({ videoId }, { forceRefetch: true, subscribe: false });
  const { streamUrl, ...video } = await store.dispatch(request).unwrap();
  if (!streamUrl) throw new Error(`videoId=${videoId} has no streamUrl for this member`);
  return { ...video, streamUrl };
}
