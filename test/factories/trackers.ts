import { randomUUID } from 'node:crypto';

import type { FastRecord, WeightRecord } from '@/api/generated';
import { toLocalDate } from '@/utils/dates';

export function buildFast(startAt: Date, overrides: Partial<FastRecord> = {}): FastRecord {
  return {
    id: randomUUID(),
    updatedAt: startAt.toISOString(),
    isDeleted: false,
    startAt: startAt.toISOString(),
    endAt: null,
    date: toLocalDate(startAt),
    targetHours: 16,
    state: 'active',
    ...overrides,
  };
}

export function buildWeight(at: Date, weightKg: number): WeightRecord {
  const instant = at.toISOString();
  return {
    id: randomUUID(),
    updatedAt: instant,
    isDeleted: false,
    at: instant,
    date: toLocalDate(at),
    weightKg,
  };
}
