import { screen } from '@testing-library/react-native';

import { workoutRecords } from '@/sync/areas/workouts';
import { buildPointsSummary } from '@test/factories/billing';
import { buildWorkout, servePlan } from '@test/factories/plan';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { PlanCard } from './PlanCard';

async function renderWithFirstDayDone(date: string) {
  const phone = new TestPhone();
  servePlan(phone.server);
  phone.server.respond('GET /points', buildPointsSummary());
  await (await phone.signIn()).records.save(workoutRecords, buildWorkout({ planDayId: 'day-1', date }));
  await renderScreen(PlanCard, { phone });
}

it('confirms a day done today and keeps the next day within reach', async () => {
  await renderWithFirstDayDone('2027-01-11');

  expect(await screen.findByText('Done for today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Day 2 · Up next/ })).toBeOnTheScreen();
});

it('features the next day on the following date', async () => {
  await renderWithFirstDayDone('2027-01-10');

  expect(await screen.findByText('Day 2 of 30 · 10 min')).toBeOnTheScreen();
});
