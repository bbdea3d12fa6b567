import { getDayOfYear } from 'date-fns/getDayOfYear';

import { useListVideosQuery, type VideoSummary } from '@/api/generated';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { parseLocalDate } from '@/utils/dates';

const CANDIDATE_COUNT = 30;

export interface FreeWorkout {
  video: VideoSummary | undefined;
  isLoading: boolean;
}

/** Chooses a free Library workout at her level, a different one on each date. */
export function useFreeWorkout(): FreeWorkout {
  const today = useToday();
  const { level, lowImpact } = useProfile();
  const { data, isLoading } = useListVideosQuery({
    level,
    lowImpact,
    premium: false,
    limit: CANDIDATE_COUNT,
  });
  const videos = data?.items ?? [];
  return { video: videos[getDayOfYear(parseLocalDate(today)) % videos.length], isLoading };
}
