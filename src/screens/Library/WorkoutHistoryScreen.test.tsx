import { act, screen } from '@testing-library/react-native';

import { workoutRecords } from '@/sync/areas/workouts';
import { buildWorkout } from '@test/factories/plan';
import { renderScreen } from '@test/renderScreen';

import { WorkoutHistoryScreen } from './WorkoutHistoryScreen';

it('lists her workouts newest first, including one that ended early', async () => {
  const { member } = await renderScreen(WorkoutHistoryScreen);
  const earlier = { id: 'earlier', date: '2027-01-10', startedAt: '2027-01-10T08:00:00.000Z' };

  await act(async () => {
    await member.records.save(workoutRecords, buildWorkout({ rating: 'too_easy' }));
    await member.records.save(
      workoutRecords,
      buildWorkout({ ...earlier, completed: false, completedSec: 120, kcalBurned: 10 }),
    );
    await member.outbox.flush();
  });

  expect(screen.getAllByText(/ kcal · /).map(({ props }) => props.children)).toEqual([
    '10 min · 50 kcal · Too easy',
    '2 min · 10 kcal · Ended early',
  ]);
});
