import type { Entitlement, PackageDetail, PointsLedgerEntry, PointsSummary } from '@/api/generated';

import { buildTenMinuteVideo } from './plan';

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

export function buildPackageDetail(overrides: Partial<PackageDetail> = {}): PackageDetail {
  const videos = ['First', 'Second'].map((title) =>
    buildTenMinuteVideo({ id: title.toLowerCase(), title, isLocked: true }),
  );
  return {
    id: 'abs',
    title: 'Abs',
    description: 'Two workouts.',
    coverUrl: null,
    videoIds: videos.map(({ id }) => id),
    videos,
    priceTier: 'small',
    fullProductId: 'package_small',
    discountProductId: 'package_small_discount',
    pointsCost: 150,
    isPublished: true,
    availablePoints: 200,
    reservedPoints: 0,
    ...overrides,
  };
}
