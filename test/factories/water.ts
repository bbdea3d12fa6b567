import { randomUUID } from 'node:crypto';

import type { WaterRecord } from '@/api/generated';
import type { RecordInput } from '@/sync/RecordType';

export function buildWater(overrides: Partial<WaterRecord> = {}): RecordInput<WaterRecord> {
  return { id: randomUUID(), at: '2027-01-11T09:00:00.000Z', date: '2027-01-11', ml: 250, ...overrides };
}
