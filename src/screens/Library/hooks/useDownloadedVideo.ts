import { useEffect, useState } from 'react';

import type { VideoDetail } from '@/api/generated';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';

import {
  type DownloadedVideo,
  findCompleteDownload,
  getVideoDownloads,
  type SavedVideo,
  savedVideos,
} from '../VideoDownloads';
import { useIsVideoLocked } from './useIsVideoLocked';

interface DownloadedVideoState {
  /** The local URI of a complete download that she may still play. */
  uri: string | null;
  /** The details that were saved with a complete download, also when it is locked. */
  video: VideoDetail | null;
  isLoading: boolean;
}

export function useDownloadedVideo(videoId: string): DownloadedVideoState {
  const member = useMember();
  const isLocked = useIsVideoLocked();
  const [entries] = useStoredValue(savedVideos);
  const entry = findCompleteDownload(entries, videoId);
  const [entryAtMount] = useState(entry);
  const [opened, setOpened] = useState<{ entry: SavedVideo; download: DownloadedVideo | null }>();

  useEffect(() => {
    if (!entry) return;
    void getVideoDownloads(member)
      .open(entry.id)
      .catch((error) => {
        member.services.crashReporter.reportError(error);
        return null;
      })
      .then((download) => setOpened({ entry, download }));
  }, [entry, member]);

  const download = entry && opened?.entry === entry ? opened.download : null;
  return {
    uri: download && !isLocked(download.video) ? download.uri : null,
    video: download?.video ?? null,
    // A download that finishes while the screen is open must not send the screen back to its skeleton.
    isLoading: entryAtMount !== undefined && opened === undefined,
  };
}
