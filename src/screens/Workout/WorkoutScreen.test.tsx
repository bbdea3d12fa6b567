import { screen, userEvent } from '@testing-library/react-native';

import { api } from '@/api/generated';
import { workoutProgress } from '@/store/workoutProgress';
import { planDayRecords } from '@/sync/areas/workouts';
import { buildTenMinuteVideo, servePlan } from '@test/factories/plan';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { WorkoutScreen } from './WorkoutScreen';
import { WorkoutTracker } from './WorkoutTracker';

const FIRST_DAY = { videoId: 'video-1', planDayId: 'day-1' };

async function createPhone() {
  const phone = new TestPhone();
  servePlan(phone.server);
  const { store } = await phone.signIn();
  await store.dispatch(api.endpoints.getProfile.initiate());
  await store.dispatch(api.endpoints.getPlan.initiate());
  return phone;
}

async function renderUnfinishedWorkout() {
  const phone = await createPhone();
  const tracker = new WorkoutTracker(phone.member, buildTenMinuteVideo(), 'day-1');
  tracker.advance(2, 1);
  await tracker.save();
  return renderScreen(WorkoutScreen, { phone, params: FIRST_DAY });
}

it('skips a day offline although its workout was never opened', async () => {
  const phone = await createPhone();
  await phone.setOnline(false);
  await renderScreen(WorkoutScreen, { phone, params: FIRST_DAY });

  await userEvent.press(await screen.findByRole('button', { name: 'Skip day' }));
  await userEvent.press(screen.getByRole('button', { name: 'Skip' }));

  expect(await phone.member.records.list(planDayRecords)).toMatchObject([{ id: 'day-1', state: 'skipped' }]);
});

it('offers her saved workouts instead of a stream while offline', async () => {
  const phone = await createPhone();
  await phone.setOnline(false);

  await renderScreen(WorkoutScreen, { phone, params: FIRST_DAY });

  expect(await screen.findByRole('button', { name: 'Saved workouts' })).toBeOnTheScreen();
  expect(screen.queryByText('Start workout')).not.toBeOnTheScreen();
});

it('names the day to finish before one that she has not reached', async () => {
  await renderScreen(WorkoutScreen, {
    phone: await createPhone(),
    params: { videoId: 'video-3', planDayId: 'day-3' },
  });

  expect(await screen.findByText('This day opens once you finish or skip day 2.')).toBeOnTheScreen();
});

it('offers to resume an unfinished workout at her position', async () => {
  await renderUnfinishedWorkout();

  expect(await screen.findByRole('button', { name: 'Resume at 0:02' })).toBeOnTheScreen();
});

it('discards her position when she starts from the beginning', async () => {
  const { member } = await renderUnfinishedWorkout();

  await userEvent.press(await screen.findByText('Start from the beginning'));

  expect(member.values.get(workoutProgress)).toEqual([]);
});

it('leads to the Library from a workout that no longer exists', async () => {
  await renderScreen(WorkoutScreen, { phone: await createPhone(), params: { videoId: 'deleted' } });

  expect(await screen.findByRole('button', { name: 'Browse workouts' })).toBeOnTheScreen();
});
