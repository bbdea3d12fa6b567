import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useToast } from '@/components/ToastProvider';
import { useMember } from '@/session/hooks';
import { shareImageJob } from '@/sync/areas/walks';

export const SHARE_IMAGE_SIZE = { width: 1080, height: 1350 };
const JPEG_QUALITY = 0.92;

/** view-shot sizes its output in points on iOS and in pixels on Android, so the exact size is set afterwards. */
async function renderImage(cardRef: RefObject<View | null>): Promise<string> {
  const capturedUri = await captureRef(cardRef, { result: 'data-uri' });
  const image = await ImageManipulator.manipulate(capturedUri).resize(SHARE_IMAGE_SIZE).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

interface ShareImage {
  isRendering: boolean;
  /** Renders the card, queues it as the walk's share image, and opens the share sheet. */
  shareImage(): Promise<void>;
}

export function useShareImage(walkId: string, cardRef: RefObject<View | null>): ShareImage {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { files, jobs, services } = useMember();
  const [isRendering, setIsRendering] = useState(false);

  async function shareImage(): Promise<void> {
    setIsRendering(true);
    try {
      const uri = await renderImage(cardRef).finally(() => setIsRendering(false));
      const path = `walks/${walkId}.jpg`;
      await files.importFile(uri, path);
      await jobs.enqueue(shareImageJob, `walkShareImage/${walkId}`, { walkId, path });
      await services.sharing.shareFile(uri, 'image/jpeg');
    } catch (error) {
      services.crashReporter.reportError(error);
      showToast({ message: t('walks.summary.shareFailed') });
    }
  }

  return { isRendering, shareImage };
}
