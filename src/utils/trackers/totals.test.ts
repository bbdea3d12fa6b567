import { buildWorkout } from '@test/factories/plan';
import { buildWeight } from '@test/factories/trackers';

import { getWeeksRange, listDailyWeights, summarizeWeek } from './totals';

it('charts the last weight of each date, in date order', () => {
  const entries = [
    buildWeight(new Date(2027, 0, 11, 20), 68.9),
    buildWeight(new Date(2027, 0, 11, 7), 68.4),
    buildWeight(new Date(2027, 0, 4, 7), 70),
  ];

  expect(listDailyWeights(entries).map(({ weightKg }) => weightKg)).toEqual([70, 68.9]);
});

it('counts a Sunday as the end of its week', () => {
  expect(getWeeksRange('2027-01-17', 2)).toEqual({ from: '2027-01-04', to: '2027-01-17' });
});

it('counts the minutes of a workout that she left early, but not the workout', () => {
  const workouts = [
    buildWorkout({ date: '2027-01-10' }),
    buildWorkout({ date: '2027-01-11' }),
    buildWorkout({ date: '2027-01-11' }),
    buildWorkout({ date: '2027-01-17', completed: false, completedSec: 120 }),
  ];

  expect(summarizeWeek(workouts, '2027-01-11')).toMatchObject({ workouts: 2, minutes: 22, workoutDays: 1 });
});
