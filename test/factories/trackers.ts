import { randomUUID } from 'node:crypto';

import type { FastRecord, StepsRecord, WeightRecord } from '@/api/generated';
import type { RecordInput } from '@/sync/RecordType';
import { type LocalDate, toLocalDate } from '@/utils/dates';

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

export function buildSteps(
  date: LocalDate,
  steps: number,
  overrides: Partial<StepsRecord> = {},
): RecordInput<StepsRecord> {
  return { id: randomUUID(), date, steps, source: 'health_store', isPartial: false, ...overrides };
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
