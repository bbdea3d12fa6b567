import { workoutRecords } from '@/sync/areas/workouts';
import { buildTenMinuteVideo } from '@test/factories/plan';
import { TestPhone } from '@test/TestPhone';

import { WorkoutTracker } from './WorkoutTracker';

let phone: TestPhone;

const openTracker = () => new WorkoutTracker(phone.member, buildTenMinuteVideo(), 'day-1');
const listWorkouts = () => phone.member.records.list(workoutRecords);

async function playTo(tracker: WorkoutTracker, endSec: number) {
  while (tracker.progress.positionSec < endSec) tracker.advance(tracker.progress.positionSec + 1, 1);
  await new Promise(setImmediate);
}

beforeEach(async () => {
  phone = new TestPhone();
  await phone.signIn();
});

it('resumes at the position where the app was terminated', async () => {
  await playTo(openTracker(), 420);
  await phone.restart();
  expect(openTracker().progress.positionSec).toBe(420);
});

it('logs one completed workout across a termination', async () => {
  await playTo(openTracker(), 420);
  await phone.restart();
  const tracker = openTracker();
  await playTo(tracker, 480);
  await tracker.finish();
  expect(await listWorkouts()).toMatchObject([
    { completed: true, completedSec: 480, planDayId: 'day-1', kcalBurned: 40 },
  ]);
});

it('keeps a workout that reached 80% just before termination', async () => {
  await playTo(openTracker(), 480);
  await phone.restart();
  expect(await listWorkouts()).toMatchObject([{ completed: true }]);
});

it('does not complete a workout that was skipped to the end', async () => {
  const tracker = openTracker();
  await playTo(tracker, 60);
  tracker.advance(600, 1);
  await tracker.finish();
  expect(await listWorkouts()).toMatchObject([{ completed: false, completedSec: 60 }]);
});

it('starts a new workout on the day after one that counted', async () => {
  await playTo(openTracker(), 480);
  phone.now = new Date(2027, 0, 12, 9);
  expect(openTracker().progress).toMatchObject({ positionSec: 0, isCompleted: false });
});

it('dates a workout that she continued later on the day she completed it', async () => {
  await playTo(openTracker(), 100);
  phone.now = new Date(2027, 0, 14, 9);
  await playTo(openTracker(), 480);
  expect(await listWorkouts()).toMatchObject([{ date: '2027-01-14' }]);
});

it('counts the seconds that were played while time updates were delayed', () => {
  const tracker = openTracker();
  phone.now = new Date(phone.now.getTime() + 10_000);
  expect(tracker.advance(10, 1)).toEqual([0, 10]);
});

it('does not count a seek after a long pause', () => {
  const tracker = openTracker();
  phone.now = new Date(phone.now.getTime() + 120_000);
  tracker.seek(60);
  tracker.advance(61, 1);
  expect(tracker.progress.watchedSpans).toEqual([[60, 61]]);
});
