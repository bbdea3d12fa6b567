import { api, type MemberProfile, type ProfilePatch } from '@/api/generated';
import { getTargetsOn } from '@/utils/targets';
import { buildProfile } from '@test/factories/account';
import { TestPhone } from '@test/TestPhone';

import { queueProfileChange, selectProfile } from './profile';

const TODAY = '2027-01-11';
const TARGETS = {
  kcalTarget: 2000,
  proteinTargetG: 125,
  carbTargetG: 225,
  fatTargetG: 67,
  waterTargetMl: 2000,
};

async function changeProfileOffline(change: ProfilePatch, overrides: Partial<MemberProfile> = {}) {
  const phone = new TestPhone();
  const targetHistory = [{ ...TARGETS, effectiveDate: '2027-01-01' }];
  phone.server.respond('GET /me/profile', buildProfile({ ...TARGETS, targetHistory, ...overrides }));
  const member = await phone.signIn();
  await member.store.dispatch(api.endpoints.getProfile.initiate());
  await phone.setOnline(false);
  await queueProfileChange(member, change);
  return selectProfile(member.store.getState())!;
}

it("applies a queued calorie target to today's calories and macros", async () => {
  const profile = await changeProfileOffline({ kcalOverride: 1600 });

  expect(getTargetsOn(profile, TODAY)).toMatchObject({
    kcalTarget: 1600,
    proteinTargetG: 100,
    carbTargetG: 180,
  });
});

it('keeps the target of earlier dates', async () => {
  const profile = await changeProfileOffline({ kcalOverride: 1600 });

  expect(getTargetsOn(profile, '2027-01-10').kcalTarget).toBe(2000);
});

it('returns to the recommended target when the override is cleared', async () => {
  const profile = await changeProfileOffline({ kcalOverride: null }, { recommendedKcalTarget: 1553 });

  expect(getTargetsOn(profile, TODAY).kcalTarget).toBe(1553);
});

it('applies a queued water target to today', async () => {
  const profile = await changeProfileOffline({ waterTargetMl: 2500 });

  expect(getTargetsOn(profile, TODAY).waterTargetMl).toBe(2500);
});
