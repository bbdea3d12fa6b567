import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { VideoSummary } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { MediaCard } from '@/components/MediaCard';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { describeVideo } from '@/utils/videos/videoText';

import { useToggleFavourite } from '../hooks/useToggleFavourite';
import { savedVideos } from '../VideoDownloads';

export const VideoCard = memo(function VideoCard({ video }: { video: VideoSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const toggleFavourite = useToggleFavourite();
  const [entries] = useStoredValue(savedVideos);
  const isSaved = entries.some(({ id, sizeBytes }) => id === video.id && sizeBytes !== null);

  return (
    <MediaCard
      image={video.thumbUrl}
      title={video.title}
      caption={describeVideo(video)}
      locked={video.isLocked}
      favourite={video.isFavourite}
      onToggleFavourite={() => toggleFavourite(video)}
      badge={isSaved && <Badge tone="success" icon={CircleCheck} label={t('library.saved.title')} />}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('Workout', { videoId: video.id });
      }}
      style={styles.card}
      testID="video-card"
    />
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
});
