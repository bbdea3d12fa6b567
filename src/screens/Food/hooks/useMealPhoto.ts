import { useEffect, useState } from 'react';

import type { PictureSource } from '@/components/Picture';
import { useJobs } from '@/hooks/useJobs';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';
import { useAppSelector } from '@/store/hooks';
import {
  getMealPhotoPath,
  type MealPhoto,
  mealPhotoJob,
  mealPhotos,
  updateMealPhoto,
} from '@/sync/mealPhotos';

/** Returns the photo under review. After it is saved or discarded, the closing screen keeps its last state. */
export function useMealPhoto(id: string): MealPhoto | undefined {
  const [photos] = useStoredValue(mealPhotos);
  const photo = photos.find((candidate) => candidate.id === id);
  const [lastPhoto, setLastPhoto] = useState(photo);
  if (photo && photo !== lastPhoto) setLastPhoto(photo);
  return photo ?? lastPhoto;
}

/** Returns a function that stores an edit of the review, so that it survives closing the app. */
export function useEditMealPhoto(id: string): (changes: Partial<MealPhoto>) => void {
  const member = useMember();
  const save = useSave();
  return (changes) => void save(updateMealPhoto(member, id, () => changes));
}

/** Returns whether a pending photo has to wait for the server, rather than being analysed now. */
export function useIsAnalysisDelayed(): boolean {
  return useAppSelector(({ outbox }) => !outbox.isOnline || outbox.hasLastSyncFailed);
}

/** Returns a meal photo from this phone until it is reviewed and uploaded, and from the server afterwards. */
export function useMealPhotoSource(mediaId: string | null): PictureSource {
  const { files } = useMember();
  const [photos] = useStoredValue(mealPhotos);
  const jobs = useJobs(mealPhotoJob);
  const isOnPhone = [...photos, ...jobs].some(({ id }) => id === mediaId);
  const [localUri, setLocalUri] = useState<string | null>(null);

  useEffect(() => {
    if (mediaId && isOnPhone) void files.getUri(getMealPhotoPath(mediaId)).then(setLocalUri);
  }, [files, mediaId, isOnPhone]);

  const uri = useMediaUrl(isOnPhone ? null : mediaId) ?? localUri;
  // The cache key outlives the signed URL, so a thumbnail that was seen once also shows offline.
  return mediaId && uri ? { uri, cacheKey: mediaId } : undefined;
}
