import type { PlanDayRecord, WorkoutRecord } from '@/api/generated';
import { buildPlan, buildWorkout } from '@test/factories/plan';

import { getCompletionDate, overlayPlanDays } from './planOverlay';

const skippedFirstDay: PlanDayRecord = {
  id: 'day-1',
  state: 'skipped',
  date: '2027-01-11',
  updatedAt: '2027-01-11T08:00:00Z',
  isDeleted: false,
};

function listFirstStates(doneDayCount: number, workouts: WorkoutRecord[], dayRecords: PlanDayRecord[] = []) {
  return overlayPlanDays(buildPlan(doneDayCount).days, workouts, dayRecords)
    .slice(0, 4)
    .map(({ state }) => state);
}

it('opens day 3 when days 1 and 2 were finished offline', () => {
  const workouts = [buildWorkout({ planDayId: 'day-1' }), buildWorkout({ planDayId: 'day-2' })];
  expect(listFirstStates(0, workouts)).toEqual(['done', 'done', 'available', 'locked']);
});

it('does not finish a day for an incomplete workout', () => {
  expect(listFirstStates(0, [buildWorkout({ planDayId: 'day-1', completed: false })])).toEqual([
    'available',
    'locked',
    'locked',
    'locked',
  ]);
});

it('opens the next day after a skip', () => {
  expect(listFirstStates(0, [], [skippedFirstDay])).toEqual(['skipped', 'available', 'locked', 'locked']);
});

it('never turns a done day into a skipped one', () => {
  expect(listFirstStates(1, [], [skippedFirstDay])[0]).toBe('done');
});

it('dates a repeated day by its first completion', () => {
  const workouts = ['2027-01-11', '2027-01-09'].map((date) => buildWorkout({ planDayId: 'day-1', date }));
  expect(getCompletionDate(buildPlan(1).days[0]!, workouts, [])).toBe('2027-01-09');
});

it('gives a skipped day no completion date', () => {
  expect(getCompletionDate(buildPlan().days[0]!, [], [skippedFirstDay])).toBeUndefined();
});
