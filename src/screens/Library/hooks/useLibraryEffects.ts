import { useEffect } from 'react';

import { getVideoUploader } from '@/screens/AdminVideos/VideoUploader';
import { useMember } from '@/session/hooks';

import { getVideoDownloads } from '../VideoDownloads';
import { useIsVideoLocked } from './useIsVideoLocked';

export function useLibraryEffects(): void {
  const member = useMember();
  // Keeps the contents of her packages cached, so that their downloads stay unlocked offline.
  useIsVideoLocked();

  // Transfers bypass her HTTP client, so signing out must stop them here.
  useEffect(
    () => () => {
      getVideoDownloads(member).abortAll();
      getVideoUploader(member).cancel();
    },
    [member],
  );
}
