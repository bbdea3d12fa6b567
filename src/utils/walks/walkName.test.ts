import { getWalkName } from './walkName';

const createInstant = (hour: number) => new Date(2027, 0, 11, hour).toISOString();

it.each([
  { routeName: 'Park loop', startedAt: createInstant(9), expected: 'Park loop' },
  { routeName: null, startedAt: createInstant(11), expected: 'Morning walk' },
  { routeName: null, startedAt: createInstant(12), expected: 'Afternoon walk' },
  { routeName: null, startedAt: createInstant(17), expected: 'Evening walk' },
  { routeName: null, startedAt: null, expected: 'Free walk' },
])('names a walk $expected', ({ expected, ...walk }) => {
  expect(getWalkName(walk)).toBe(expected);
});
