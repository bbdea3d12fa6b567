import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/constants/layout';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { workoutRecords } from '@/sync/areas/workouts';
import { describeEffort } from '@/utils/videos/videoText';
import { sortNewestFirst } from '@/utils/videos/workoutHistory';

import { DoneCard } from './DoneCard';
import { FeaturedWorkoutCard } from './FeaturedWorkoutCard';
import { InterruptedWorkoutNotice } from './InterruptedWorkoutNotice';
import { useFreeWorkout } from '../hooks/useFreeWorkout';

/** Takes the featured position while her plan day needs Premium, until she has done any workout today. */
export function FreeWorkoutCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const { video, isLoading } = useFreeWorkout();
  const workouts = useRecords(workoutRecords, { from: today, to: today }).records;
  const doneWorkout = sortNewestFirst(workouts).find(({ completed }) => completed);

  if (doneWorkout) {
    return (
      <>
        <InterruptedWorkoutNotice />
        <DoneCard
          eyebrow={describeEffort(doneWorkout.completedSec, doneWorkout.kcalBurned)}
          activityName={doneWorkout.title}
          onPress={() => navigation.navigate('WorkoutHistory')}
        />
      </>
    );
  }
  if (video) return <FeaturedWorkoutCard video={video} label={t('today.plan.freeWorkout')} />;
  return isLoading ? <Skeleton height={280} radius={radii.featured} /> : <InterruptedWorkoutNotice />;
}
