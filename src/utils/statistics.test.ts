import { calculateDailyAverage } from './statistics';

const TODAY = '2027-01-11';
const FULL_DAYS = [
  { date: '2027-01-08', value: 1800 },
  { date: '2027-01-09', value: 2000 },
];

it('excludes a day with no value', () => {
  expect(calculateDailyAverage([...FULL_DAYS, { date: '2027-01-10', value: 0 }], TODAY)).toBe(1900);
});

it('excludes today', () => {
  expect(calculateDailyAverage([...FULL_DAYS, { date: TODAY, value: 300 }], TODAY)).toBe(1900);
});

it('returns null without an earlier day', () => {
  expect(calculateDailyAverage([{ date: TODAY, value: 300 }], TODAY)).toBeNull();
});
