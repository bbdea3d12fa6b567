import type { Account, MemberProfile } from '@/api/generated';

export const MEMBER_ID = '11111111-1111-4111-8111-111111111111';
export const OTHER_MEMBER_ID = '22222222-2222-4222-8222-222222222222';

export function buildUser(overrides: Partial<Account> = {}): Account {
  return {
    id: MEMBER_ID,
    email: 'member@example.com',
    role: 'member',
    displayName: 'Member',
    avatarUrl: null,
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<MemberProfile> = {}): MemberProfile {
  const targets = {
    kcalTarget: 1953,
    proteinTargetG: 122,
    carbTargetG: 220,
    fatTargetG: 65,
    waterTargetMl: 2000,
  };
  return {
    ...targets,
    displayName: 'Member',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    goal: 'core',
    level: 'beginner',
    heightCm: 165,
    weightKg: 70,
    targetWeightKg: 64,
    birthYear: 1992,
    kcalOverride: null,
    unitSystem: 'metric',
    lowImpact: false,
    isPregnantOrBreastfeeding: false,
    reminderIntervalMin: 120,
    waterRemindersEnabled: true,
    healthSync: false,
    acceptedGuidelines: false,
    acceptedFastingNotice: false,
    avatarMediaId: null,
    avatarUrl: null,
    recommendedKcalTarget: 1953,
    minKcalTarget: 1200,
    isFastingOffered: true,
    targetHistory: [{ ...targets, effectiveDate: '2027-01-01' }],
    ...overrides,
  };
}
