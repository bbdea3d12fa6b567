import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoSummary } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { ProgressRing } from '@/components/ProgressRing';
import { MIN_TOUCH_TARGET } from '@/constants/layout';

import { useDownload } from '../hooks/useDownload';
import { RemoveDownloadDialog } from '../modals/RemoveDownloadDialog';

const MIN_VISIBLE_PERCENT = 4;

export function DownloadButton({ video }: { video: VideoSummary }): ReactNode {
  const { t } = useTranslation();
  const { status, percent, start, remove } = useDownload(video);
  const [isConfirming, setIsConfirming] = useState(false);

  if (status === 'running') {
    return (
      <View>
        <IconButton
          variant="floating"
          icon={Square}
          filled
          color="primary"
          label={t('library.download.cancel')}
          onPress={remove}
        />
        <View style={styles.ring}>
          <ProgressRing
            progress={Math.max(percent, MIN_VISIBLE_PERCENT) / 100}
            label={t('library.download.progress')}
            size={MIN_TOUCH_TARGET}
            strokeWidth={4}
          />
        </View>
      </View>
    );
  }
  if (status !== 'saved')
    return (
      <IconButton variant="floating" icon={Download} label={t('library.download.start')} onPress={start} />
    );
  return (
    <>
      <IconButton
        variant="floating"
        icon={CircleCheck}
        color="successText"
        label={t('library.download.saved')}
        onPress={() => setIsConfirming(true)}
      />
      <RemoveDownloadDialog
        visible={isConfirming}
        title={video.title}
        onRemove={remove}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none' },
});
