import { buildWorkout } from '@test/factories/plan';

import { groupWorkoutsByWeek, sumWorkouts } from './workoutHistory';

it('groups workouts into weeks from Monday, newest first', () => {
  const workouts = ['2027-01-04', '2027-01-11', '2027-01-10'].map((date) =>
    buildWorkout({ date, startedAt: `${date}T08:00:00Z` }),
  );

  expect(groupWorkoutsByWeek(workouts)).toMatchObject([
    { id: '2027-01-11', items: [{ date: '2027-01-11' }] },
    { id: '2027-01-04', items: [{ date: '2027-01-10' }, { date: '2027-01-04' }] },
  ]);
});

it('adds the time of a workout that ended early without counting it as completed', () => {
  const workouts = [buildWorkout(), buildWorkout({ completed: false, completedSec: 120, kcalBurned: 10 })];

  expect(sumWorkouts(workouts)).toEqual({ completedCount: 1, minutes: 12, kcal: 60 });
});
