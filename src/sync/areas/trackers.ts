import type { FastRecord, StepsRecord, WaterRecord, WeightRecord } from '@/api/generated';
import { i18next } from '@/locales';

import type { RecordType } from '../RecordType';
import type { SyncArea } from '../SyncArea';

export const waterRecords: RecordType<WaterRecord> = {
  name: 'water',
  partitionBy: 'date',
  describe: () => i18next.t('trackers.water.title'),
};

export const weightRecords: RecordType<WeightRecord> = {
  name: 'weight',
  partitionBy: 'month',
  // The server copies her latest weight to her profile, which sets her targets and each video's kcal estimate.
  invalidatedTags: ['profile', 'videos'],
  describe: () => i18next.t('trackers.weight.title'),
};

export const fastRecords: RecordType<FastRecord> = {
  name: 'fast',
  partitionBy: 'month',
  describe: () => i18next.t('trackers.fasting.title'),
};

export const stepsRecords: RecordType<StepsRecord> = {
  name: 'steps',
  partitionBy: 'month',
  isAutomatic: true,
  describe: () => i18next.t('trackers.steps.title'),
};

export const trackersArea: SyncArea = {
  recordTypes: [waterRecords, weightRecords, fastRecords, stepsRecords],
};
