import { getSessionManager } from '@/session/SessionManager';
import { waterRecords } from '@/sync/areas/trackers';
import { MEMBER_ID } from '@test/factories/account';
import { buildWater } from '@test/factories/water';
import { TestPhone } from '@test/TestPhone';
import { createTrackerPhone, listPendingTimes } from '@test/trackerPhone';

import { registerSyncTask } from './syncTask';

/** Runs the task as a new process would: with no screen and no open session. */
async function runTaskAfterColdStart(phone: TestPhone): Promise<boolean> {
  await phone.terminate();
  const defineTask = jest.fn();
  const services = {
    ...phone.services,
    backgroundScheduler: { ...phone.services.backgroundScheduler, defineTask },
  };
  registerSyncTask(services);
  const [runTask] = defineTask.mock.lastCall;
  const isSuccessful = await runTask();
  await getSessionManager(services).member?.close();
  return isSuccessful;
}

it('sends queued records and new steps', async () => {
  const phone = await createTrackerPhone();
  await phone.setOnline(false);
  await phone.member.records.save(waterRecords, buildWater());
  await phone.terminate();
  await phone.setOnline(true);

  expect(await runTaskAfterColdStart(phone)).toBe(true);

  expect(phone.server.listRecords(MEMBER_ID, 'water')).toHaveLength(1);
  expect(phone.server.listRecords(MEMBER_ID, 'steps')).toContainEqual(
    expect.objectContaining({ date: '2027-01-11', steps: 6240 }),
  );
});

it('refills the reminders from the cached profile while offline, and reports the failed sync', async () => {
  const phone = await createTrackerPhone();
  await phone.setOnline(false);
  phone.now = new Date(2027, 0, 20, 7);

  expect(await runTaskAfterColdStart(phone)).toBe(false);

  expect((await listPendingTimes(phone, 'water'))[0]).toEqual(new Date(2027, 0, 20, 8));
});

it('disables itself when nobody is signed in', async () => {
  const phone = new TestPhone();

  expect(await runTaskAfterColdStart(phone)).toBe(true);

  expect(phone.calls.map(({ name }) => name)).toContain('backgroundScheduler.disable');
  expect(phone.server.requests).toEqual([]);
});

it('reports a failure and keeps the reminders while the keychain is locked', async () => {
  const phone = await createTrackerPhone();
  await runTaskAfterColdStart(phone);
  const pendingTimes = await listPendingTimes(phone, 'water');
  jest.spyOn(phone.services.secureStorage, 'read').mockRejectedValueOnce(new Error('locked'));
  jest.spyOn(phone.services.crashReporter, 'reportError').mockImplementation(() => undefined);

  expect(await runTaskAfterColdStart(phone)).toBe(false);

  expect(await listPendingTimes(phone, 'water')).toEqual(pendingTimes);
});
