import type { PlanDayRecord, WorkoutRecord } from '@/api/generated';
import { i18next } from '@/locales';

import type { RecordType } from '../RecordType';
import type { SyncArea } from '../SyncArea';
import { videoFavouriteJob } from './videoFavourites';

export const workoutRecords: RecordType<WorkoutRecord> = {
  name: 'workout',
  partitionBy: 'month',
  invalidatedTags: ['plan', 'points'],
  describe: ({ title }) => title || i18next.t('player.workout'),
};

/** A finished rest day or a skipped day. Its id is the plan day's. */
export const planDayRecords: RecordType<PlanDayRecord> = {
  name: 'plan_day',
  partitionBy: 'month',
  invalidatedTags: ['plan', 'points'],
  describe: () => i18next.t('plan.planDay'),
};

export const workoutsArea: SyncArea = {
  recordTypes: [workoutRecords, planDayRecords],
  jobTypes: [videoFavouriteJob],
};
