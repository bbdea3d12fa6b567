import Dumbbell from 'lucide-react-native/icons/dumbbell';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { describeVideo, formatFileSize } from '@/utils/videos/videoText';

import { useDownload } from '../hooks/useDownload';
import { RemoveDownloadDialog } from '../modals/RemoveDownloadDialog';
import { getThumbnailPath, type SavedVideo } from '../VideoDownloads';

interface SavedVideoRowProps {
  video: SavedVideo;
  isLocked: boolean;
}

export function SavedVideoRow({ video, isLocked }: SavedVideoRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { files, services } = useMember();
  const { status, percent, start, remove } = useDownload(video);
  const [thumbnailUri, setThumbnailUri] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, title, sizeBytes } = video;
  const isRunning = status === 'running';

  // The thumbnail is downloaded before the video's first byte.
  const hasVideoBytes = percent > 0 || sizeBytes !== null;
  useEffect(() => {
    files.getUri(getThumbnailPath(id)).then(setThumbnailUri, services.crashReporter.reportError);
  }, [files, hasVideoBytes, id, services]);

  function getSubtitle(): string {
    if (isRunning) return t('library.saved.running', { percent });
    if (sizeBytes === null) return t('library.saved.interrupted');
    return `${isLocked ? t('library.saved.locked') : describeVideo(video)} · ${formatFileSize(sizeBytes)}`;
  }

  const actions = (
    <View style={styles.actions}>
      {status === 'interrupted' && !isLocked && (
        <IconButton
          icon={RotateCw}
          color="primary"
          label={t('library.saved.retry', { title })}
          onPress={start}
        />
      )}
      <IconButton
        icon={isRunning ? X : Trash}
        color="secondary"
        label={t(isRunning ? 'library.saved.cancel' : 'library.saved.remove', { title })}
        onPress={status === 'saved' ? () => setIsConfirming(true) : remove}
      />
    </View>
  );

  return (
    <ListCard>
      <View>
        <ListRow
          image={thumbnailUri}
          imageShape="wide"
          icon={Dumbbell}
          title={title}
          subtitle={getSubtitle()}
          action={actions}
          onPress={() => navigation.navigate('Workout', { videoId: id })}
        />
        {isRunning && (
          <View style={styles.progress}>
            <ProgressBar progress={percent / 100} label={t('library.download.progress')} height={4} />
          </View>
        )}
        <RemoveDownloadDialog
          visible={isConfirming}
          title={title}
          onRemove={remove}
          onClose={() => setIsConfirming(false)}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.sm },
  progress: { paddingBottom: spacing.md },
});
