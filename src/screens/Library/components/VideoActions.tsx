import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, type VideoDetail, type VideoSummary } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/layout';
import { useQueuedFavourites, useSetFavourite } from '@/hooks/useFavourites';
import { videoFavouriteJob } from '@/sync/areas/videoFavourites';

import { DownloadButton } from './DownloadButton';

interface VideoActionsProps {
  video: VideoSummary;
  canDownload: boolean;
}

/** A queued favourite keeps its item, so a detail's segments are left out. */
function omitSegments({
  segments: _segments,
  ...summary
}: VideoSummary & Partial<VideoDetail>): VideoSummary {
  return summary;
}

/** The favourite and download buttons that float over a workout's picture. */
export function VideoActions({ video, canDownload }: VideoActionsProps): ReactNode {
  const { t } = useTranslation();
  const setFavourite = useSetFavourite(videoFavouriteJob);
  const { getQueuedValue } = useQueuedFavourites(videoFavouriteJob);
  // `video` may be the copy that was saved with a download.
  const latestVideo = api.endpoints.getVideo.useQueryState({ videoId: video.id }).data ?? video;
  const isFavourite = getQueuedValue(video.id) ?? latestVideo.isFavourite;

  return (
    <View style={styles.row}>
      <IconButton
        variant="floating"
        icon={Heart}
        filled={isFavourite}
        color={isFavourite ? 'proteinText' : undefined}
        label={t(isFavourite ? 'library.removeFavourite' : 'library.addFavourite')}
        onPress={() => setFavourite(omitSegments(latestVideo), !isFavourite)}
      />
      {canDownload && <DownloadButton video={video} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
