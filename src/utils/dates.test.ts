import { setTimeZone } from '@test/timeZone';

import { formatDayLabel, formatTimer, listLocalDates, toLocalDate } from './dates';

it('uses the local date late in the evening west of UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(toLocalDate(new Date('2027-01-12T07:30:00Z'))).toBe('2027-01-11');
});

it('lists each date once across a daylight saving change', () => {
  setTimeZone('Europe/Berlin');
  expect(listLocalDates({ from: '2027-03-27', to: '2027-03-29' })).toEqual([
    '2027-03-27',
    '2027-03-28',
    '2027-03-29',
  ]);
});

it.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('labels %s as %s', (date, expectedLabel) => {
  expect(formatDayLabel(date, '2027-01-11')).toBe(expectedLabel);
});

it.each([
  [0, '0:00'],
  [65.9, '1:05'],
  [3725, '1:02:05'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatTimer(seconds)).toBe(expectedText);
});
