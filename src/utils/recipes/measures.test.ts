import { formatIngredientWeight, formatMeasure, parseQuantity } from './measures';

it.each([
  [1, 'cup', '1 cup'],
  [1.5, 'cup', '1½ cups'],
  [0.66, 'cup', '⅔ cup'],
  [0.99, 'tin', '1 tin'],
  [1.02, 'clove', '1 clove'],
  [1.98, 'pinch', '2 pinches'],
  [0.02, 'tsp', '⅛ tsp'],
  [12.5, 'whole', '13'],
] as const)('formats %s %s as "%s"', (quantity, unit, expectedText) => {
  expect(formatMeasure({ quantity, unit })).toBe(expectedText);
});

it.each([
  [400, 'metric', '400 g'],
  [0.02, 'metric', '0.1 g'],
  [400, 'imperial', '14.1 oz'],
  [6, 'imperial', '6 g'],
] as const)('formats %s g in %s units as "%s"', (grams, units, expectedText) => {
  expect(formatIngredientWeight(grams, units)).toBe(expectedText);
});

it.each([
  [' 2 ', 2],
  ['0,5', 0.5],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 ¼', 1.25],
  ['1/0', null],
  ['a few', null],
])('parses the quantity "%s" as %s', (text, expectedQuantity) => {
  expect(parseQuantity(text)).toBe(expectedQuantity);
});
