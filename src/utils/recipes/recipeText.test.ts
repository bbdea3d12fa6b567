import { formatRecipeTime, splitSteps } from './recipeText';

it.each([
  [45, '45 min'],
  [120, '2 h'],
  [75, '1 h 15 min'],
])('formats %s minutes as "%s"', (minutes, expectedText) => {
  expect(formatRecipeTime(minutes)).toBe(expectedText);
});

it('drops blank lines and typed numbering from pasted steps', () => {
  expect(splitSteps('1. Chop.\r\n\r\n2) Fry.\n• Serve.')).toEqual(['Chop.', 'Fry.', 'Serve.']);
});

it('keeps a number that starts a step', () => {
  expect(splitSteps('1.5 litres go in first.')).toEqual(['1.5 litres go in first.']);
});
