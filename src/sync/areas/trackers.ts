import type { WaterRecord, WeightRecord } from '@/api/generated';

import type { RecordType } from '../RecordType';
import type { SyncArea } from '../SyncArea';

export const waterRecords: RecordType<WaterRecord> = {
  name: 'water',
  partitionBy: 'date',
  describe: ({ ml }) => `${ml} ml`,
};

export const weightRecords: RecordType<WeightRecord> = {
  name: 'weight',
  partitionBy: 'month',
  describe: ({ weightKg }) => `${weightKg} kg`,
};

export const trackersArea: SyncArea = { recordTypes: [waterRecords, weightRecords] };
