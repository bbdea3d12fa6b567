import { useEffect, useState } from 'react';

import type { PictureSource } from '@/components/Picture';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';
import { useAppSelector } from '@/store/hooks';
import { getMealPhotoPath, type MealPhoto, mealPhotos, updateMealPhoto } from '@/sync/mealPhotos';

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

/** Returns a meal photo from this phone while its file is here, and from the server afterwards. */
export function useMealPhotoSource(mediaId: string | null): PictureSource {
  const { files } = useMember();
  // `uri` is null when there is no local file.
  const [localFile, setLocalFile] = useState<{ mediaId: string; uri: string | null }>();

  useEffect(() => {
    if (mediaId) void files.getUri(getMealPhotoPath(mediaId)).then((uri) => setLocalFile({ mediaId, uri }));
  }, [files, mediaId]);

  const localUri = localFile?.mediaId === mediaId ? localFile.uri : undefined;
  const uri = useMediaUrl(localUri === null ? mediaId : null) ?? localUri;
  // The cache key outlives the signed URL, so a thumbnail that was seen once also shows offline.
  return mediaId && uri ? { uri, cacheKey: mediaId } : undefined;
}
