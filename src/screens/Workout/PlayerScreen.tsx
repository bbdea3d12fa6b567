import { type ReactNode, useEffect, useState } from 'react';

import type { VideoDetail } from '@/api/generated';
import type { ScreenProps } from '@/navigation/types';

import { Player } from './components/Player';
import { WorkoutPlaceholder } from './components/WorkoutPlaceholder';
import { useWorkoutVideo } from './hooks/useWorkoutVideo';

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>): ReactNode {
  const { videoId, planDayId } = route.params;
  const { video, uri, error, refetch } = useWorkoutVideo(videoId);
  // A workout that has begun plays to its end, whatever a later refetch returns.
  const [source, setSource] = useState<{ video: VideoDetail; uri: string } | null>(null);
  if (!source && video && uri) setSource({ video, uri });

  // The overview offers Premium for a video that has locked since Today was shown.
  const isLocked = !source && video !== undefined && uri === null;
  useEffect(() => {
    if (isLocked) navigation.replace('Workout', route.params);
  }, [isLocked, navigation, route.params]);

  return source ? (
    <Player {...source} planDayId={planDayId} />
  ) : (
    <WorkoutPlaceholder error={error} onRetry={refetch} />
  );
}
