import type { Entitlement, PointsLedgerEntry, PointsSummary } from '@/api/generated';

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return { premiumActive: false, expiresAt: null, ownedPackageIds: [], ...overrides };
}

export function buildPointsSummary(overrides: Partial<PointsSummary> = {}): PointsSummary {
  return {
    balance: 200,
    streakDays: 0,
    isActiveToday: false,
    rules: {
      workoutPoints: 10,
      walkPoints: 5,
      minWalkDistanceM: 1000,
      streakPoints: 20,
      streakLengthDays: 7,
      maxActivityPointsPerDate: 100,
    },
    ...overrides,
  };
}

export function buildLedgerEntry(overrides: Partial<PointsLedgerEntry> = {}): PointsLedgerEntry {
  return {
    id: 'entry',
    delta: 10,
    reason: 'workout',
    refId: null,
    date: '2027-01-11',
    createdAt: '2027-01-11T09:00:00Z',
    ...overrides,
  };
}
