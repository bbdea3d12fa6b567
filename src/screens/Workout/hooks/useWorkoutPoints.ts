import { useGetPointsQuery, useListLedgerEntriesQuery, type WorkoutRecord } from '@/api/generated';
import { useIsRecordPending } from '@/hooks/useRecords';
import { workoutRecords } from '@/sync/areas/workouts';

export interface WorkoutPoints {
  points: number | undefined;
  status: 'awarded' | 'pending' | 'repeat' | 'none';
  streakPoints: number;
}

/** Returns what the server awarded for `workout`, or what is pending until the server has seen it. */
export function useWorkoutPoints(workout: WorkoutRecord, recentWorkouts: WorkoutRecord[]): WorkoutPoints {
  const isPending = useIsRecordPending(workoutRecords, workout.id);
  const rules = useGetPointsQuery().data?.rules;
  const ledger = useListLedgerEntriesQuery({});
  const entries = ledger.data?.items ?? [];
  const award = entries.find(({ date, refId }) => date === workout.date && refId === workout.videoId);
  const isRepeat = recentWorkouts.some(
    ({ id, completed, date, videoId }) =>
      id !== workout.id && completed && date === workout.date && videoId === workout.videoId,
  );

  if (isRepeat) return { points: 0, status: 'repeat', streakPoints: 0 };
  if (award)
    return {
      points: award.delta,
      status: 'awarded',
      streakPoints:
        entries.find(({ reason, createdAt }) => reason === 'streak' && createdAt === award.createdAt)
          ?.delta ?? 0,
    };
  if (isPending || ledger.isFetching || ledger.isError)
    return { points: rules?.workoutPoints, status: 'pending', streakPoints: 0 };
  return { points: 0, status: 'none', streakPoints: 0 };
}
