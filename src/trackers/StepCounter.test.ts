import { waitFor } from '@testing-library/react-native';

import { stepsRecords } from '@/sync/areas/trackers';
import { getDaySteps } from '@/utils/trackers/steps';
import { MEMBER_ID } from '@test/factories/account';
import { TestPhone } from '@test/TestPhone';
import { createTrackerPhone } from '@test/trackerPhone';

import { getStepCounter } from './StepCounter';

const TODAY = '2027-01-11';

async function readDay({ member }: TestPhone, date = TODAY) {
  return getDaySteps(await member.records.list(stepsRecords), date);
}

async function syncSteps(phone: TestPhone, healthSteps: number) {
  await phone.settings.set('healthSteps', healthSteps);
  await getStepCounter(phone.member).refresh();
  await phone.member.outbox.flush();
}

async function watchPedometer(phone: TestPhone) {
  await phone.services.pedometer.requestAccess();
  const counter = getStepCounter(phone.member);
  await counter.refresh();
  return counter.watchPedometer();
}

it("keeps the store's aggregate in one record, also after a second sync and a restart", async () => {
  const phone = await createTrackerPhone();

  await syncSteps(phone, 4000);
  await phone.restart();
  await syncSteps(phone, 4200);
  await syncSteps(phone, 4200);

  expect(await readDay(phone)).toMatchObject({ steps: 4200, isPartial: false });
  const serverRecords = phone.server.listRecords(MEMBER_ID, 'steps');
  expect(serverRecords.filter((record) => 'date' in record && record.date === TODAY)).toHaveLength(1);
});

it("shows the phone's 9,000 on both devices when a tablet later reports 300", async () => {
  const phone = await createTrackerPhone();
  const tablet = await createTrackerPhone({}, phone.server);

  await syncSteps(phone, 9000);
  await syncSteps(tablet, 300);
  await phone.member.outbox.flush();

  expect([(await readDay(phone)).steps, (await readDay(tablet)).steps]).toEqual([9000, 9000]);
});

it('keeps the stored total when health access is withdrawn', async () => {
  const phone = await createTrackerPhone();
  await syncSteps(phone, 4200);

  await phone.settings.set('permissionAnswer', 'denied');
  await getStepCounter(phone.member).refresh();

  expect((await readDay(phone)).steps).toBe(4200);
  expect(getStepCounter(phone.member).status$.value).toBe('denied');
});

it('adds live pedometer steps to the total from before the app was closed, and marks it partial', async () => {
  const phone = new TestPhone();
  await phone.signIn();
  const firstWatch = await watchPedometer(phone);
  await phone.settings.set('pedometerSteps', 500);
  await waitFor(async () => expect((await readDay(phone)).steps).toBe(500));
  firstWatch.unsubscribe();

  await phone.settings.set('pedometerSteps', 3000);
  await phone.restart();
  const secondWatch = await watchPedometer(phone);
  expect((await readDay(phone)).steps).toBe(500);
  await phone.settings.set('pedometerSteps', 3100);

  await waitFor(async () => expect(await readDay(phone)).toMatchObject({ steps: 600, isPartial: true }));
  secondWatch.unsubscribe();
});

it('ignores the pedometer while the health store has steps', async () => {
  const phone = await createTrackerPhone();
  const watch = await watchPedometer(phone);

  await phone.settings.set('pedometerSteps', 500);
  await getStepCounter(phone.member).refresh();

  expect((await readDay(phone)).steps).toBe(6240);
  watch.unsubscribe();
});

it("reads each date from midnight to midnight from a pedometer's history", async () => {
  const phone = new TestPhone();
  const readSteps = jest.spyOn(phone.services.pedometer, 'readSteps').mockResolvedValue(5000);
  await phone.services.pedometer.requestAccess();

  await getStepCounter(await phone.signIn()).refresh();

  expect(await readDay(phone, '2027-01-10')).toMatchObject({ steps: 5000, isPartial: false });
  expect(readSteps.mock.calls.slice(-2)).toEqual([
    [new Date(2027, 0, 10), new Date(2027, 0, 11)],
    [new Date(2027, 0, 11), phone.now],
  ]);
});
