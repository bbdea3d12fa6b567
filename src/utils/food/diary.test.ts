import { buildEntry } from '@test/factories/food';

import { getDefaultMeal, getWeekRange, rankRecentFoods } from './diary';

const BREAKFAST = { date: '2027-01-11', meal: 'breakfast' } as const;

const rankNames = (...entries: Parameters<typeof buildEntry>[0][]) =>
  rankRecentFoods(entries.map(buildEntry), BREAKFAST).map(({ name }) => name);

it.each([
  [0, 'snack'],
  [7, 'breakfast'],
  [13, 'lunch'],
  [16, 'snack'],
  [19, 'dinner'],
])('suggests the meal for hour %i', (hour, expectedMeal) => {
  expect(getDefaultMeal(new Date(2027, 0, 11, hour, 30))).toBe(expectedMeal);
});

it.each([
  ['2027-01-05', { from: '2027-01-05', to: '2027-01-11' }],
  ['2027-01-04', { from: '2026-12-29', to: '2027-01-04' }],
])('puts %s in a week counted back from today', (date, expectedRange) => {
  expect(getWeekRange(date, '2027-01-11')).toEqual(expectedRange);
});

describe('rankRecentFoods', () => {
  it('ranks a frequent food above one that was eaten once, more recently', () => {
    const names = rankNames(
      { name: 'Croissant', date: '2027-01-10' },
      { name: 'Toast', date: '2027-01-08' },
      { name: 'Toast', date: '2027-01-07' },
    );

    expect(names).toEqual(['Toast', 'Croissant']);
  });

  it('ranks a food of the same meal above one of another meal', () => {
    const names = rankNames(
      { name: 'Curry', date: '2027-01-10', meal: 'dinner' },
      { name: 'Toast', date: '2027-01-08' },
    );

    expect(names).toEqual(['Toast', 'Curry']);
  });

  it('offers the latest amount, without the photo of the earlier entry', () => {
    const entries = [buildEntry({ grams: 250, mediaId: 'photo' }), buildEntry({ date: '2027-01-09' })];

    const items = rankRecentFoods(entries, BREAKFAST);

    expect(items).toMatchObject([{ grams: 250 }]);
    expect(items[0]).not.toHaveProperty('mediaId');
  });
});
