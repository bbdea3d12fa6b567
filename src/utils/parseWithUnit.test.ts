import { parseWithUnit } from './parseWithUnit';

it.each([
  ['12,5', 12.5],
  ['12,5g', 12.5],
  [' 1 200 Grams\n', 1200],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseWithUnit(text, ['g', 'grams'])).toBe(expectedValue);
});

it.each(['1 kg', '4 oz', 'g'])('returns null for %j, which is not a number in the given unit', (text) => {
  expect(parseWithUnit(text, ['g', 'grams'])).toBeNull();
});
