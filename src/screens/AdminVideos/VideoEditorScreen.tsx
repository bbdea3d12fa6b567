import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAdminVideoQuery } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import type { ScreenProps } from '@/navigation/types';

import { DeleteVideoButton } from './components/DeleteVideoButton';
import { VideoEditor } from './components/VideoEditor';
import { useProcessingPoll } from './hooks/useProcessingPoll';
import { useVideoUpload } from './hooks/useVideoUpload';

export function VideoEditorScreen({ navigation, route }: ScreenProps<'AdminVideoEditor'>): ReactNode {
  const { t } = useTranslation();
  const { videoId } = route.params;
  const { currentData: video, error, refetch } = useGetAdminVideoQuery({ videoId });
  useProcessingPoll(video?.status === 'processing', refetch);
  const { isUploading, pickAndUpload } = useVideoUpload();
  if (video?.streamUrl) return <VideoEditor video={video} />;

  function uploadAgain(): void {
    // The list shows the upload's progress.
    navigation.goBack();
    pickAndUpload();
  }

  function renderStatus(): ReactNode {
    if (!video) return error ? <QueryError error={error} onRetry={refetch} /> : <SkeletonList />;
    if (!video.failure) {
      return (
        <EmptyState
          icon={Hourglass}
          title={t('adminVideos.processing.title')}
          message={t('adminVideos.processing.message')}
        />
      );
    }
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="destructive"
        title={t('adminVideos.failed.title')}
        message={t(`adminVideos.failed.${video.failure}`)}
        actionLabel={isUploading ? undefined : t('adminVideos.failed.uploadAgain')}
        onAction={uploadAgain}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={video?.title ?? t('adminVideos.editor.title')} />}>
      {renderStatus()}
      {video && <DeleteVideoButton videoId={videoId} onDeleted={navigation.goBack} />}
    </Screen>
  );
}
