import { setTimeZone } from '@test/timeZone';

import { formatAge, formatCountdown, formatSessionStart } from './times';

const now = new Date(2027, 0, 11, 9);

it.each([
  [new Date(2027, 0, 11, 9, 5), 'Just now'],
  [new Date(2027, 0, 11, 8, 48), '12 min ago'],
  [new Date(2027, 0, 10, 23), '10 h ago'],
  [new Date(2027, 0, 10, 8), 'Yesterday'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(formatAge(instant, now)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 11, 8, 58), 'Starting soon'],
  [new Date(2027, 0, 11, 9, 20), 'In 20 min'],
  [new Date(2027, 0, 11, 19), 'In 10 hours'],
  [new Date(2027, 0, 12, 19), 'Tomorrow'],
  [new Date(2027, 0, 13, 8), 'In 2 days'],
])('formats the countdown to %s as %s', (startsAt, expected) => {
  expect(formatCountdown(startsAt, now)).toBe(expected);
});

it("names a session's day in the phone's time zone", () => {
  setTimeZone('Pacific/Auckland');

  expect(formatSessionStart(new Date('2027-01-13T19:00:00Z'), new Date('2027-01-11T00:00:00Z'))).toMatch(
    /^Thursday at 0?8:00/,
  );
});
