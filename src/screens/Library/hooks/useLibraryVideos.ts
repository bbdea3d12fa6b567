import type { ListVideosApiArg, VideoSummary } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { useVideoPagesInfiniteQuery } from '@/api/videos';
import type { PagedQuery } from '@/components/PagedList';
import { useQueuedFavourites } from '@/hooks/useFavourites';
import { videoFavouriteJob } from '@/sync/areas/videoFavourites';
import { matchesListArguments } from '@/utils/videos/libraryFilters';

/** Returns the server's list with her queued favourite changes applied. */
export function useLibraryVideos(listArguments: ListVideosApiArg): PagedQuery<VideoSummary> {
  const query = useVideoPagesInfiniteQuery(listArguments);
  const { addedItems, getQueuedValue } = useQueuedFavourites(videoFavouriteJob);
  const listedVideos = flattenPages(query.currentData);
  const unlistedFavourites = addedItems.filter(
    (video) =>
      listArguments.favourites &&
      matchesListArguments(video, listArguments) &&
      !listedVideos.some(({ id }) => id === video.id),
  );
  if (!query.currentData && unlistedFavourites.length === 0) return query;

  const items = [...unlistedFavourites, ...listedVideos]
    .map((video) => ({ ...video, isFavourite: getQueuedValue(video.id) ?? video.isFavourite }))
    .filter(({ isFavourite }) => isFavourite || !listArguments.favourites);
  return { ...query, currentData: { pages: [{ items, nextCursor: null }] } };
}
