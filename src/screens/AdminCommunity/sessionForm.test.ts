import { calculateNextRepeat, createSessionForm, createSessionSchema } from './sessionForm';

const now = new Date(2027, 0, 11, 9);
const clock = { now: () => now };
const validForm = { ...createSessionForm(now), streamUrl: 'https://stream.example/live' };

it.each([
  [' youtube.com/live/abc ', 'https://youtube.com/live/abc'],
  ['https://stream.example/live?room=1', 'https://stream.example/live?room=1'],
])('accepts the stream link %j as %s', (streamUrl, expected) => {
  expect(createSessionSchema(clock).parse({ ...validForm, streamUrl }).streamUrl).toBe(expected);
});

it.each(['http://stream.example/live', 'my stream', ''])('rejects the stream link %j', (streamUrl) => {
  expect(createSessionSchema(clock).safeParse({ ...validForm, streamUrl }).success).toBe(false);
});

describe('a start in the past', () => {
  const startsAt = new Date(2027, 0, 11, 8);

  it('is rejected for a new session', () => {
    expect(createSessionSchema(clock).safeParse({ ...validForm, startsAt }).success).toBe(false);
  });

  it('is accepted when it is the saved start', () => {
    expect(createSessionSchema(clock, startsAt).safeParse({ ...validForm, startsAt }).success).toBe(true);
  });
});

it.each([
  { name: 'an upcoming session', startsAt: new Date(2027, 0, 13, 19), expected: new Date(2027, 0, 20, 19) },
  { name: "last week's session", startsAt: new Date(2027, 0, 6, 19), expected: new Date(2027, 0, 13, 19) },
  { name: 'a month-old session', startsAt: new Date(2026, 11, 9, 19), expected: new Date(2027, 0, 13, 19) },
])('repeats $name in the future', ({ startsAt, expected }) => {
  expect(calculateNextRepeat(startsAt, now)).toEqual(expected);
});
