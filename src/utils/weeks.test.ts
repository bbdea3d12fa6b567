import { formatWeekLabel, groupByWeek } from './weeks';

it('groups unordered dates from Monday to Sunday, newest first', () => {
  const weeks = groupByWeek(['2027-01-04', '2027-01-11', '2027-01-03', '2027-01-10'], (date) => date);

  expect(weeks).toEqual([
    { id: '2027-01-11', items: ['2027-01-11'] },
    { id: '2027-01-04', items: ['2027-01-10', '2027-01-04'] },
    { id: '2026-12-28', items: ['2027-01-03'] },
  ]);
});

it.each([
  ['2027-01-11', 'This week'],
  ['2027-01-04', 'Last week'],
  ['2026-12-28', '28 Dec – 3 Jan'],
  ['2026-12-21', '21 Dec – 27 Dec 2026'],
])('labels the week of %s as %s', (monday, expected) => {
  expect(formatWeekLabel(monday, '2027-01-17')).toBe(expected);
});
