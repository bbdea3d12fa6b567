import { toggleFilter, toListArguments } from './filters';

const SOUP = { name: 'category', value: 'soup', label: 'Soups' } as const;

it('replaces the value of a filter that is already set', () => {
  expect(toggleFilter({ category: 'lunch', diet: 'vegan' }, SOUP)).toEqual({
    category: 'soup',
    diet: 'vegan',
  });
});

it('clears a filter that is selected again', () => {
  expect(toggleFilter({ category: 'soup' }, SOUP)).toEqual({});
});

it.each([
  [590, 590],
  [-40, 0],
])('limits "Fits today" with %s kcal remaining to %s kcal', (remainingKcal, expectedKcal) => {
  expect(toListArguments({ fitsToday: true }, remainingKcal)).toEqual({ maxKcal: expectedKcal });
});
