import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useSavedProgress } from '@/screens/Workout/hooks/useSavedProgress';
import { useStartWorkout } from '@/screens/Workout/hooks/useStartWorkout';
import { formatMinutes } from '@/utils/videos/videoText';

import { FeaturedActivityCard } from './FeaturedActivityCard';
import { InterruptedWorkoutNotice } from './InterruptedWorkoutNotice';

interface FeaturedWorkoutCardProps {
  video: VideoSummary;
  /** Precedes the length in the eyebrow, such as "Day 9 of 30". */
  label: string;
  planDayId?: string;
}

export function FeaturedWorkoutCard({ video, label, planDayId }: FeaturedWorkoutCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const startWorkout = useStartWorkout();
  const isStarted = useSavedProgress().some(({ videoId }) => videoId === video.id);
  const params = { videoId: video.id, planDayId };
  return (
    <>
      <InterruptedWorkoutNotice excludedVideoId={video.id} />
      <FeaturedActivityCard
        image={video.thumbUrl}
        eyebrow={`${label} · ${formatMinutes(video.durationSec)}`}
        title={video.title}
        action={{
          icon: Play,
          label: t(isStarted ? 'player.resume' : 'today.plan.start'),
          onPress: () => startWorkout(params),
        }}
        onOpenDetails={() => navigation.navigate('Workout', params)}
      />
    </>
  );
}
