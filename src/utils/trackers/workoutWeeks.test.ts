import { buildWorkout } from '@test/factories/plan';

import { getCalendarWeek, listCalendarWeeks, sumWorkouts } from './workoutWeeks';

it('counts a Sunday as the end of its week', () => {
  expect(listCalendarWeeks('2027-01-17', 2)).toEqual([
    { from: '2027-01-04', to: '2027-01-10' },
    { from: '2027-01-11', to: '2027-01-17' },
  ]);
});

it('counts the minutes of a workout that she left early, but not the workout', () => {
  const workouts = [
    buildWorkout({ date: '2027-01-10' }),
    buildWorkout({ date: '2027-01-11' }),
    buildWorkout({ date: '2027-01-11' }),
    buildWorkout({ date: '2027-01-17', completed: false, completedSec: 120 }),
  ];

  expect(sumWorkouts(workouts, getCalendarWeek('2027-01-11'))).toEqual({ workouts: 2, minutes: 22 });
});
