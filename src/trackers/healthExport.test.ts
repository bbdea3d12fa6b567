import { waitFor } from '@testing-library/react-native';

import type { WaterRecord } from '@/api/generated';
import { workoutProgress } from '@/store/workoutProgress';
import { queueProfileChange } from '@/sync/areas/profile';
import { waterRecords, weightRecords } from '@/sync/areas/trackers';
import { workoutRecords } from '@/sync/areas/workouts';
import { sumWaterMl } from '@/utils/trackers/water';
import { MEMBER_ID } from '@test/factories/account';
import { buildWorkout } from '@test/factories/plan';
import { buildWater } from '@test/factories/water';
import type { TestPhone } from '@test/TestPhone';
import { createTrackerPhone, listHealthSamples } from '@test/trackerPhone';

import { refreshTrackers } from './refreshTrackers';
import { logWeight } from './weights';

const createSyncingPhone = () => createTrackerPhone({ healthSync: true });

async function saveResumableWorkout({ member }: TestPhone) {
  const workout = buildWorkout({ completedSec: 480, kcalBurned: 40 });
  const { id: sessionId, videoId, title, startedAt, date } = workout;
  await member.values.set(workoutProgress, [
    {
      sessionId,
      videoId,
      title,
      startedAt,
      date,
      positionSec: 480,
      watchedSpans: [[0, 480]],
      isCompleted: true,
    },
  ]);
  await member.records.save(workoutRecords, workout);
  await refreshTrackers(member);
}

it('leaves 500 ml in the app, on the server and in the health store after 3 taps, 1 undo and 2 syncs', async () => {
  const phone = await createSyncingPhone();
  const taps = [buildWater(), buildWater(), buildWater()];
  for (const tap of taps) await phone.member.records.save(waterRecords, tap);
  await waitFor(async () => expect(await listHealthSamples(phone)).toHaveLength(3));

  await phone.member.records.remove(waterRecords, taps[2]!.id);
  await refreshTrackers(phone.member);
  await refreshTrackers(phone.member);

  expect(sumWaterMl(await phone.member.records.list(waterRecords), '2027-01-11')).toBe(500);
  expect(sumWaterMl(phone.server.listRecords(MEMBER_ID, 'water') as WaterRecord[], '2027-01-11')).toBe(500);
  expect(await listHealthSamples(phone)).toMatchObject([{ ml: 250 }, { ml: 250 }]);
  expect(phone.listCalls('healthStore.writeSample')).toHaveLength(3);
});

it('does not write a record again after a restart', async () => {
  const phone = await createSyncingPhone();
  await logWeight(phone.member, 68.4, phone.now);
  await refreshTrackers(phone.member);

  await phone.restart();
  await refreshTrackers(phone.member);

  expect(phone.listCalls('healthStore.writeSample')).toMatchObject([
    { kind: 'weight', weightKg: 68.4, at: phone.now },
  ]);
});

it('does not write a record of another phone, even after deleting and restoring it here', async () => {
  const phone = await createSyncingPhone();
  const tablet = await createTrackerPhone({ healthSync: true }, phone.server);
  const water = buildWater();
  await phone.member.records.save(waterRecords, water);
  await refreshTrackers(phone.member);
  await refreshTrackers(tablet.member);

  await tablet.member.records.remove(waterRecords, water.id);
  await tablet.member.records.save(waterRecords, water);
  await refreshTrackers(tablet.member);

  expect(await listHealthSamples(tablet)).toEqual([]);
});

it('removes its sample when another phone deletes the record', async () => {
  const phone = await createSyncingPhone();
  const tablet = await createTrackerPhone({ healthSync: true }, phone.server);
  const water = buildWater();
  await phone.member.records.save(waterRecords, water);
  await refreshTrackers(phone.member);
  await refreshTrackers(tablet.member);

  await tablet.member.records.remove(waterRecords, water.id);
  await refreshTrackers(tablet.member);
  await refreshTrackers(phone.member);

  expect(phone.listCalls('healthStore.removeSample')).toEqual([water.id]);
});

it('removes a weight that she deletes months later', async () => {
  const phone = await createSyncingPhone();
  await logWeight(phone.member, 68.4, phone.now);
  await refreshTrackers(phone.member);
  const [entry] = await phone.member.records.list(weightRecords);

  phone.now = new Date(2027, 5, 1);
  await phone.member.records.remove(weightRecords, entry!.id);

  await waitFor(() => expect(phone.listCalls('healthStore.removeSample')).toEqual([entry!.id]));
});

it('never writes what she logged while sync was off', async () => {
  const phone = await createTrackerPhone({ healthSync: false });
  await phone.member.records.save(waterRecords, buildWater());

  await queueProfileChange(phone.member, { healthSync: true });
  await refreshTrackers(phone.member);

  expect(await listHealthSamples(phone)).toEqual([]);
});

it('retries a failed write, however much later the app opens', async () => {
  const phone = await createSyncingPhone();
  const reportError = jest.spyOn(phone.services.crashReporter, 'reportError').mockImplementation();
  jest.spyOn(phone.services.healthStore, 'writeSample').mockRejectedValue(new Error('The store is locked'));
  await phone.member.records.save(waterRecords, buildWater());
  await refreshTrackers(phone.member);

  phone.now = new Date(2027, 1, 11);
  await phone.restart();
  await refreshTrackers(phone.member);

  expect(reportError).toHaveBeenCalled();
  expect(await listHealthSamples(phone)).toMatchObject([{ kind: 'water' }]);
});

it('writes a workout once, with its final duration, when she finishes it', async () => {
  const phone = await createSyncingPhone();
  await saveResumableWorkout(phone);

  await phone.member.records.save(workoutRecords, buildWorkout());
  await phone.member.values.set(workoutProgress, []);

  await waitFor(() =>
    expect(phone.listCalls('healthStore.writeSample')).toMatchObject([
      { kind: 'workout', endAt: new Date('2027-01-11T08:10:00Z'), kcal: 50 },
    ]),
  );
});

it('writes a workout that she left at 80% on the next day', async () => {
  const phone = await createSyncingPhone();
  await saveResumableWorkout(phone);
  expect(await listHealthSamples(phone)).toEqual([]);

  phone.now = new Date(2027, 0, 12, 7);
  await refreshTrackers(phone.member);

  expect(await listHealthSamples(phone)).toMatchObject([{ kind: 'workout', kcal: 40 }]);
});
