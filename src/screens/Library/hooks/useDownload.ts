import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ToastProvider';
import { useSubjectSelector } from '@/hooks/useBehaviorSubject';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';

import { getVideoDownloads, type SavedVideo, savedVideos } from '../VideoDownloads';

export interface Download {
  status: 'none' | 'running' | 'interrupted' | 'saved';
  percent: number;
  start: () => void;
  /** Also cancels a running download. */
  remove: () => void;
}

function getStatus(entry: SavedVideo | undefined, isRunning: boolean): Download['status'] {
  if (isRunning) return 'running';
  if (!entry) return 'none';
  return entry.sizeBytes === null ? 'interrupted' : 'saved';
}

export function useDownload(video: Omit<SavedVideo, 'sizeBytes'>): Download {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const save = useSave();
  const isOnline = useIsOnline();
  const downloads = getVideoDownloads(useMember());
  const percent = useSubjectSelector(downloads.percents$, (percents) => percents[video.id]);
  const [entries] = useStoredValue(savedVideos);

  async function start(): Promise<void> {
    if (!isOnline) return showToast({ message: t('library.download.offline') });
    try {
      if (await downloads.download(video))
        showToast({ message: t('library.download.done', { title: video.title }) });
    } catch {
      showToast({ message: t('library.download.failed', { title: video.title }) });
    }
  }

  return {
    status: getStatus(
      entries.find(({ id }) => id === video.id),
      percent !== undefined,
    ),
    percent: percent ?? 0,
    start: () => void start(),
    remove: () => void save(downloads.remove(video.id)),
  };
}
