import { fireEvent, screen } from '@testing-library/react-native';

import { workoutRecords } from '@/sync/areas/workouts';
import { buildWorkout } from '@test/factories/plan';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { WorkoutSummaryScreen } from './WorkoutSummaryScreen';

async function renderSummary(phone: TestPhone) {
  const { records } = await phone.signIn();
  const earlierWorkout = buildWorkout({
    id: 'earlier',
    date: '2027-01-10',
    startedAt: '2027-01-10T08:00:00Z',
    rating: 'too_easy',
  });
  await records.save(workoutRecords, earlierWorkout, buildWorkout());
  await renderScreen(WorkoutSummaryScreen, { phone, params: { sessionId: 'workout-1' } });
}

it('shows her points as pending until the workout has synced', async () => {
  const phone = new TestPhone();
  phone.server.respond('PUT /sync/workout', new FakeError(503, 'unavailable'));
  await renderSummary(phone);
  expect(await screen.findByText('Points pending')).toBeOnTheScreen();
});

it('offers the next level after a second "too easy" in a row', async () => {
  await renderSummary(new TestPhone());
  fireEvent.press(await screen.findByRole('radio', { name: 'Too easy' }));
  expect(await screen.findByRole('button', { name: 'Switch to Intermediate' })).toBeOnTheScreen();
});

it('preselects no rating', async () => {
  await renderSummary(new TestPhone());
  await screen.findByText('How did that feel?');
  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
});
