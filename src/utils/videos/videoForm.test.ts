import { createCueSchema } from './videoForm';

const schema = createCueSchema(600, [{ atSec: 30, name: 'Squat', tip: '' }]);
const parseCue = (fields: object) =>
  schema.safeParse({ minutes: '0', seconds: '0', name: 'Plank', tip: '', ...fields });

it.each([
  [{ minutes: ' 1 ', seconds: '05' }, 65],
  [{ minutes: '', seconds: '90' }, 90],
])('reads the time %j as %d seconds', (fields, expectedSec) => {
  expect(parseCue(fields).data?.atSec).toBe(expectedSec);
});

it.each([
  [{ minutes: '10' }, 'The video ends at 10:00.'],
  [{ seconds: '30' }, 'Another cue starts at this time.'],
  [{ seconds: '1.5' }, 'Enter a whole number.'],
  [{ name: '  ' }, "This can't be empty."],
])('refuses %j', (fields, expectedMessage) => {
  expect(parseCue(fields).error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
