import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ToastProvider';
import { useSave } from '@/hooks/useSave';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { addMealPhoto, discardMealPhoto } from '@/sync/mealPhotos';
import type { DiarySlot } from '@/utils/food/diary';
import { type LocalImage, resizeImage } from '@/utils/images';

const MAX_PHOTO_SIDE_PX = 1280;

export interface Capture {
  isCapturing: boolean;
  /** `getImage` resolves to nothing when she cancels. */
  capture: (getImage: () => Promise<LocalImage | null | undefined>) => Promise<void>;
}

/** Resizes and queues a photo from the camera or the library, then opens its review. */
export function useCapture(slot: DiarySlot, replacedPhotoId?: string): Capture {
  const { t } = useTranslation();
  const member = useMember();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const save = useSave();
  const [isCapturing, setIsCapturing] = useState(false);

  async function reviewPhoto({ uri }: LocalImage): Promise<void> {
    const photoId = await addMealPhoto(member, uri, slot);
    if (replacedPhotoId) await discardMealPhoto(member, replacedPhotoId);
    // If she closed the camera meanwhile, the photo waits in the diary.
    if (navigation.isFocused()) navigation.replace('Review', { photoId });
  }

  const capture: Capture['capture'] = async (getImage) => {
    setIsCapturing(true);
    try {
      const image = await getImage();
      if (image) await save(reviewPhoto(await resizeImage(image.uri, MAX_PHOTO_SIDE_PX)));
    } catch {
      showToast({ message: t('food.camera.captureFailed') });
    }
    setIsCapturing(false);
  };

  return { isCapturing, capture };
}
