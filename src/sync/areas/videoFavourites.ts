import type { VideoSummary } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { videosApi } from '@/api/videos';
import type { AppStore } from '@/store/createStore';
import { matchesListArguments } from '@/utils/videos/libraryFilters';

import { createFavouriteJobType, type FavouriteChange } from '../favourites';

const { selectCachedArgsForQuery, updateQueryData } = videosApi.util;

/** Patches the cached lists, which is cheaper than refetching all of their pages. */
function updateCache(store: AppStore, { item, isFavourite }: FavouriteChange<VideoSummary>): void {
  store.dispatch(updateQueryData('getVideo', { videoId: item.id }, (video) => ({ ...video, isFavourite })));
  for (const listArguments of selectCachedArgsForQuery(store.getState() as never, 'videoPages')) {
    store.dispatch(
      updateQueryData('videoPages', listArguments, (list) => {
        const cachedVideo = flattenPages(list).find(({ id }) => id === item.id);
        if (cachedVideo) cachedVideo.isFavourite = isFavourite;
        else if (isFavourite && listArguments.favourites && matchesListArguments(item, listArguments))
          list.pages[0]?.items.unshift({ ...item, isFavourite });
      }),
    );
  }
}

export const videoFavouriteJob = createFavouriteJobType<VideoSummary>({
  kind: 'videoFavourite',
  getPath: (videoId) => `/videos/${videoId}/favourite`,
  updateCache,
});
