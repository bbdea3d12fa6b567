import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/useClock';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useSavedProgress } from '@/screens/Workout/hooks/useSavedProgress';

interface InterruptedWorkoutNoticeProps {
  /** The plan card offers to resume this video itself. */
  excludedVideoId?: string;
}

/** Offers to resume a workout that she left or that was interrupted today. */
export function InterruptedWorkoutNotice({ excludedVideoId }: InterruptedWorkoutNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const progress = useSavedProgress().find(
    ({ videoId, date }) => videoId !== excludedVideoId && date === today,
  );
  if (!progress) return null;
  const { videoId, planDayId, title } = progress;
  return (
    <Notice
      icon={CirclePause}
      message={t('today.plan.interrupted', { title })}
      actionLabel={t('player.resume')}
      onAction={() => navigation.navigate('Workout', { videoId, planDayId })}
    />
  );
}
