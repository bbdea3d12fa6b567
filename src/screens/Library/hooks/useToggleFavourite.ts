import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import type { VideoSummary } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { videosApi } from '@/api/videos';
import { useToast } from '@/components/ToastProvider';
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

/** The change shows at once, and is reverted with a message if the server does not record it. */
export function useToggleFavourite(): (video: Pick<VideoSummary, 'id' | 'isFavourite'>) => Promise<void> {
  const { t } = useTranslation();
  const { store, services } = useMember();
  const { showToast } = useToast();

  return async ({ id: videoId, isFavourite: wasFavourite }) => {
    services.haptics.play('tap');
    patchCachedFavourite(store, videoId, !wasFavourite);
    const endpoint = wasFavourite ? endpoints.removeFavourite : endpoints.addFavourite;
    const { error } = await store.dispatch(endpoint.initiate({ videoId }, { track: false }));
    if (!error) return;
    patchCachedFavourite(store, videoId, wasFavourite);
    showToast({ message: describeError(error, { offline: t('library.favouriteOffline') }) });
  };
}
