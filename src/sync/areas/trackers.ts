import type { WaterRecord } from '@/api/generated';

import type { RecordType } from '../RecordType';
import type { SyncArea } from '../SyncArea';

export const waterRecords: RecordType<WaterRecord> = {
  name: 'water',
  partitionBy: 'date',
  describe: ({ ml }) => `${ml} ml`,
};

export const trackersArea: SyncArea = { recordTypes: [waterRecords] };
