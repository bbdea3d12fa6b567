import { useToday } from '@/hooks/useClock';
import { useStoredValue } from '@/hooks/useStoredValue';
import { isResumable, workoutProgress, type WorkoutProgress } from '@/store/workoutProgress';

/** Returns the workouts that she can resume, most recently played first. */
export function useSavedProgress(): WorkoutProgress[] {
  const today = useToday();
  const [progresses] = useStoredValue(workoutProgress);
  return progresses.filter((progress) => isResumable(progress, today));
}
