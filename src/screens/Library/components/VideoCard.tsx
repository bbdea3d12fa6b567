import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { VideoSummary } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { MediaCard } from '@/components/MediaCard';
import { useSetFavourite } from '@/hooks/useFavourites';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { videoFavouriteJob } from '@/sync/areas/videoFavourites';
import { describeVideo } from '@/utils/videos/videoText';

import { findCompleteDownload, savedVideos } from '../VideoDownloads';

interface VideoCardProps {
  video: VideoSummary;
}

const hasEqualVideo = (previous: VideoCardProps, next: VideoCardProps): boolean =>
  shallowEqual(previous.video, next.video);

export const VideoCard = memo(function VideoCard({ video }: VideoCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const setFavourite = useSetFavourite(videoFavouriteJob);
  const [entries] = useStoredValue(savedVideos);
  const isSaved = findCompleteDownload(entries, video.id) !== undefined;

  return (
    <MediaCard
      image={video.thumbUrl}
      title={video.title}
      caption={describeVideo(video)}
      locked={video.isLocked}
      favourite={video.isFavourite}
      onToggleFavourite={() => setFavourite(video, !video.isFavourite)}
      badge={isSaved && <Badge tone="success" icon={CircleCheck} label={t('library.saved.title')} />}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('Workout', { videoId: video.id });
      }}
      style={styles.card}
      testID="video-card"
    />
  );
}, hasEqualVideo);

const styles = StyleSheet.create({
  card: { flex: 1 },
});
