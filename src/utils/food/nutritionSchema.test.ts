import { nutritionSchema } from './nutritionSchema';

const MINIMAL_TEXT = { name: ' Stew ', kcal: '420', grams: '', proteinG: '', carbG: '', fatG: '' };

it('needs only a name and calories', () => {
  expect(nutritionSchema.parse(MINIMAL_TEXT)).toEqual({
    name: 'Stew',
    kcal: 420,
    grams: null,
    proteinG: 0,
    carbG: 0,
    fatG: 0,
  });
});

it('reads a decimal comma and a thousands separator', () => {
  expect(nutritionSchema.parse({ ...MINIMAL_TEXT, kcal: '1,200', fatG: '12,5' })).toMatchObject({
    kcal: 1200,
    fatG: 12.5,
  });
});

it.each([
  ['name', '  ', 'Give this food a name.'],
  ['name', 'a'.repeat(201), 'Keep the name to 200 characters.'],
  ['kcal', '', 'Enter a number from 0 to 10,000.'],
  ['kcal', '10001', 'Enter a number from 0 to 10,000.'],
  ['proteinG', 'ten', 'Enter a number from 0 to 1,000.'],
  ['grams', '0', 'Enter a weight above 0 and up to 5,000 g.'],
])('names the problem with an invalid %s', (field, text, message) => {
  const { error } = nutritionSchema.safeParse({ ...MINIMAL_TEXT, [field]: text });

  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});
