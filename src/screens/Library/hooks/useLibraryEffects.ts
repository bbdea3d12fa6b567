import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getVideoUploader } from '@/screens/AdminVideos/VideoUploader';
import { useMember } from '@/session/hooks';

import { getVideoDownloads } from '../VideoDownloads';
import { useIsVideoLocked } from './useIsVideoLocked';

export function useLibraryEffects(): void {
  const member = useMember();
  const isOnline = useIsOnline();
  // This also keeps the contents of her packages cached, so that their downloads stay unlocked offline.
  const isLocked = useIsVideoLocked();

  const resumeDownloads = useEffectEvent(() => void getVideoDownloads(member).resumeAll(isLocked));
  useEffect(() => {
    if (!isOnline) return;
    resumeDownloads();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') resumeDownloads();
    });
    return () => subscription.remove();
  }, [isOnline]);

  // Transfers bypass her HTTP client, so signing out must stop them here.
  useEffect(
    () => () => {
      getVideoDownloads(member).abortAll();
      getVideoUploader(member).cancel();
    },
    [member],
  );
}
