import { useGetVideoQuery, type VideoDetail } from '@/api/generated';
import { useDownloadedVideo } from '@/screens/Library/hooks/useDownloadedVideo';

export interface WorkoutVideo {
  video: VideoDetail | undefined;
  /** The download if there is one, otherwise the stream; null when the video is locked. */
  uri: string | null;
  isDownloaded: boolean;
  error: unknown;
  refetch: () => unknown;
}

export function useWorkoutVideo(videoId: string): WorkoutVideo {
  const { data, error, refetch } = useGetVideoQuery({ videoId });
  const download = useDownloadedVideo(videoId);
  const video = download.isLoading ? undefined : (download.video ?? data);
  return {
    video,
    uri: download.uri ?? video?.streamUrl ?? null,
    isDownloaded: download.uri !== null,
    error,
    refetch,
  };
}
