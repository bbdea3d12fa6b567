import { format } from 'date-fns/format';
import fc from 'fast-check';

import { buildFast } from '@test/factories/trackers';
import { setTimeZone } from '@test/timeZone';

import { resolveFast } from './fasting';
import { buildReminderSchedule, type ReminderInput } from './reminderSchedule';

function listTimes(input: Partial<ReminderInput> & { now: Date }): string[] {
  return buildReminderSchedule({ intervalMin: 120, isWaterTargetReached: false, ...input }).map(({ at }) =>
    format(at, 'd HH:mm'),
  );
}

it('repeats at the interval until 22:00, then from 08:00', () => {
  expect(listTimes({ now: new Date(2027, 0, 11, 17) }).slice(0, 4)).toEqual([
    '11 18:00',
    '11 20:00',
    '11 22:00',
    '12 08:00',
  ]);
});

it('resumes at 08:00 tomorrow once the target is reached', () => {
  expect(listTimes({ now: new Date(2027, 0, 11, 15), isWaterTargetReached: true })[0]).toBe('12 08:00');
});

it('starts at 08:00 on the day on which the clocks change', () => {
  setTimeZone('Europe/Berlin');

  expect(listTimes({ now: new Date(2027, 2, 27, 23) })[0]).toBe('28 08:00');
});

it('keeps only the end of the fast when water reminders are off', () => {
  const now = new Date(2027, 0, 11, 9);
  const latestFast = resolveFast(buildFast(new Date(2027, 0, 10, 20)), now);

  expect(listTimes({ now, intervalMin: null, latestFast })).toEqual(['11 12:00']);
});

it.each([
  { minutesLate: 5, expected: ['11 12:00'] },
  { minutesLate: 60, expected: [] },
])('lists $expected for a fast that completed $minutesLate minutes ago', ({ minutesLate, expected }) => {
  const now = new Date(2027, 0, 11, 12, minutesLate);
  const latestFast = resolveFast(buildFast(new Date(2027, 0, 10, 20)), now);

  expect(listTimes({ now, intervalMin: null, latestFast })).toEqual(expected);
});

it('always covers the next morning, stays within 08:00 to 22:00, and leaves two slots free', () => {
  const minuteOfDay = fc.integer({ min: 0, max: 1439 });
  fc.assert(
    fc.property(
      minuteOfDay,
      fc.integer({ min: 30, max: 720 }),
      fc.boolean(),
      (minute, intervalMin, isWaterTargetReached) => {
        const times = listTimes({ now: new Date(2027, 0, 11, 0, minute), intervalMin, isWaterTargetReached });

        expect(times).toContain('12 08:00');
        expect(times.length).toBeLessThanOrEqual(46);
        expect(times.filter((time) => time.slice(-5) < '08:00' || time.slice(-5) > '22:00')).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
