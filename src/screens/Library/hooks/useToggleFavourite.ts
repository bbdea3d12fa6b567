import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import type { VideoSummary } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { videosApi } from '@/api/videos';
import { useOptimisticToggle } from '@/hooks/useOptimisticToggle';
import { useMember } from '@/session/hooks';
import type { AppStore } from '@/store/createStore';

const { endpoints, util } = videosApi;

function patchCachedFavourite(store: AppStore, videoId: string, isFavourite: boolean): void {
  store.dispatch(util.updateQueryData('getVideo', { videoId }, (video) => ({ ...video, isFavourite })));
  for (const listArguments of util.selectCachedArgsForQuery(store.getState() as never, 'videoPages')) {
    store.dispatch(
      util.updateQueryData('videoPages', listArguments, (pages) => {
        const video = flattenPages(pages).find(({ id }) => id === videoId);
        if (video) video.isFavourite = isFavourite;
      }),
    );
  }
}

export function useToggleFavourite(): (video: Pick<VideoSummary, 'id' | 'isFavourite'>) => void {
  const { t } = useTranslation();
  const { store } = useMember();
  const applyToggle = useOptimisticToggle((error) =>
    describeError(error, { offline: t('library.favouriteOffline') }),
  );

  return ({ id: videoId, isFavourite: wasFavourite }) => {
    const endpoint = wasFavourite ? endpoints.removeFavourite : endpoints.addFavourite;
    applyToggle({
      nextValue: !wasFavourite,
      patchCache: (isFavourite) => patchCachedFavourite(store, videoId, isFavourite),
      sendRequest: () => store.dispatch(endpoint.initiate({ videoId }, { track: false })),
    });
  };
}
