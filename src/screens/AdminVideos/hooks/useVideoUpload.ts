import { format } from 'date-fns/format';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ToastProvider';
import { useBehaviorSubject } from '@/hooks/useBehaviorSubject';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useMember } from '@/session/hooks';
import { createId } from '@/utils/ids';

import { getVideoUploader, type Upload, type VideoUploader } from '../VideoUploader';

interface VideoUpload {
  uploader: VideoUploader;
  upload: Upload | null;
  isUploading: boolean;
  pickAndUpload: () => void;
}

export function useVideoUpload(): VideoUpload {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const member = useMember();
  const uploader = getVideoUploader(member);
  const upload = useBehaviorSubject(uploader.upload$);
  const isUploading = upload !== null && !upload.error;
  useKeepAwake(isUploading);

  async function pickAndUpload(): Promise<void> {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'videos' })).assets?.[0];
    if (!asset) return;
    const title = t('adminVideos.upload.defaultTitle', {
      date: format(member.services.clock.now(), 'd MMM'),
    });
    await uploader.start({ videoId: createId(), title, uri: asset.uri, sizeBytes: asset.fileSize });
  }

  return {
    uploader,
    upload,
    isUploading,
    pickAndUpload: () =>
      void pickAndUpload().catch(() => showToast({ message: t('adminVideos.upload.errors.picker') })),
  };
}
