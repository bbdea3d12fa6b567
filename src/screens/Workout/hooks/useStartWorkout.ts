import { useIsOnline } from '@/hooks/useIsOnline';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { WorkoutParams } from '@/navigation/routes/workout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { findCompleteDownload, savedVideos } from '@/screens/Library/VideoDownloads';

/** Returns a function that opens the player, or the overview when the video cannot play offline. */
export function useStartWorkout(): (params: WorkoutParams) => void {
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const [entries] = useStoredValue(savedVideos);
  return (params) =>
    navigation.navigate(
      isOnline || findCompleteDownload(entries, params.videoId) ? 'Player' : 'Workout',
      params,
    );
}
