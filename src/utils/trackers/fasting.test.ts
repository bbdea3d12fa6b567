import { buildFast } from '@test/factories/trackers';
import { setTimeZone } from '@test/timeZone';

import { findStartProblem, getEatingWindowEnd, listFasts, resolveFast } from './fasting';

const createTime = (day: number, hours: number, minutes = 0) => new Date(2027, 0, day, hours, minutes);

describe('resolveFast', () => {
  it('completes after 57,600 s, at 13:00, when the clocks go forward overnight', () => {
    setTimeZone('Europe/Berlin');
    const record = buildFast(new Date(2027, 2, 27, 20));

    expect(resolveFast(record, new Date(2027, 2, 28, 12, 59)).state).toBe('active');
    expect(resolveFast(record, new Date(2027, 2, 28, 13))).toMatchObject({
      state: 'completed',
      elapsedSec: 57_600,
    });
  });

  it('ends at its target when the app was closed for days', () => {
    const fast = resolveFast(buildFast(createTime(10, 20)), createTime(14, 9));

    expect(fast).toMatchObject({ state: 'completed', endAt: createTime(11, 12), progress: 1 });
  });

  it('is broken when it was stopped before its target', () => {
    const record = buildFast(createTime(10, 20), { endAt: createTime(10, 22).toISOString() });

    expect(resolveFast(record, createTime(14, 9))).toMatchObject({ state: 'broken', elapsedSec: 7200 });
  });

  it('has no negative duration when a phone with a fast clock started it', () => {
    expect(resolveFast(buildFast(createTime(10, 20, 5)), createTime(10, 20)).elapsedSec).toBe(0);
  });
});

describe('listFasts', () => {
  it('shows only the earlier of two overlapping fasts', () => {
    const earlier = buildFast(createTime(10, 20));

    const fasts = listFasts([buildFast(createTime(10, 21)), earlier], createTime(11, 9));

    expect(fasts.map(({ id }) => id)).toEqual([earlier.id]);
  });

  it('shows a fast that starts at the instant at which the previous one ended', () => {
    const stopped = buildFast(createTime(10, 20), { endAt: createTime(10, 22).toISOString() });

    const fasts = listFasts([stopped, buildFast(createTime(10, 22))], createTime(11, 9));

    expect(fasts.map(({ state }) => state)).toEqual(['active', 'broken']);
  });
});

it('keeps the eating window open for 8 hours after a completed fast', () => {
  const fast = resolveFast(buildFast(createTime(10, 20)), createTime(11, 13));

  expect(getEatingWindowEnd(fast, createTime(11, 13))).toEqual(createTime(11, 20));
  expect(getEatingWindowEnd(fast, createTime(11, 20))).toBeNull();
});

it.each([
  { day: 11, hours: 23, expected: 'inFuture' },
  { day: 9, hours: 21, expected: 'tooLongAgo' },
  { day: 11, hours: 11, expected: 'overlapsPrevious' },
  { day: 11, hours: 20, expected: null },
])('finds the problem $expected in a start on day $day at $hours:00', ({ day, hours, expected }) => {
  const now = createTime(11, 22);
  const previous = resolveFast(buildFast(createTime(10, 20)), now);

  expect(findStartProblem(createTime(day, hours), previous, now)).toBe(expected);
});
