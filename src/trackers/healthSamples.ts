import { addSeconds } from 'date-fns/addSeconds';

import type { WorkoutRecord } from '@/api/generated';
import type { HealthSample, HealthSampleKind } from '@/services/HealthStore';
import type { Member } from '@/session/Member';
import { isResumable, workoutProgress } from '@/store/workoutProgress';
import { waterRecords, weightRecords } from '@/sync/areas/trackers';
import { workoutRecords } from '@/sync/areas/workouts';
import { type LocalDate, toLocalDate } from '@/utils/dates';

export const SAMPLE_KIND_BY_TYPE_NAME: Partial<Record<string, HealthSampleKind>> = {
  [waterRecords.name]: 'water',
  [weightRecords.name]: 'weight',
  [workoutRecords.name]: 'workout',
};

function toWorkoutSample({ id, startedAt, completedSec, title, kcalBurned }: WorkoutRecord): HealthSample {
  const startAt = new Date(startedAt);
  return { kind: 'workout', id, startAt, endAt: addSeconds(startAt, completedSec), title, kcal: kcalBurned };
}

/** Returns a sample for each live record of `date`, whichever phone created it. */
export async function listSamples({ records }: Member, date: LocalDate): Promise<HealthSample[]> {
  const range = { from: date, to: date };
  const waterLogs = await records.list(waterRecords, range);
  const weights = await records.list(weightRecords, range);
  const workouts = await records.list(workoutRecords, range);
  return [
    ...waterLogs.map(({ id, at, ml }): HealthSample => ({ kind: 'water', id, at: new Date(at), ml })),
    ...weights.map(({ id, at, weightKg }): HealthSample => ({
      kind: 'weight',
      id,
      at: new Date(at),
      weightKg,
    })),
    ...workouts.map(toWorkoutSample),
  ];
}

/** A workout is first saved at 80%, and its duration can grow for as long as she can resume it. */
export function isSampleFinal({ values, services }: Member, { id }: HealthSample): boolean {
  const today = toLocalDate(services.clock.now());
  return !values
    .get(workoutProgress)
    .some((progress) => progress.sessionId === id && isResumable(progress, today));
}
