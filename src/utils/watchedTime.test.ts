import fc from 'fast-check';

import {
  addSpan,
  calculateRequiredSeconds,
  countWatchedSeconds,
  findFirstUnwatchedSec,
  type TimeSpan,
} from './watchedTime';

it('counts a replayed stretch once', () => {
  expect(countWatchedSeconds(addSpan([[0, 60]], [30, 70]))).toBe(70);
});

it('leaves out a skipped stretch', () => {
  expect(countWatchedSeconds(addSpan([[0, 60]], [590, 600]))).toBe(70);
});

it('requires 80% of the duration, rounded up', () => {
  expect([600, 601].map(calculateRequiredSeconds)).toEqual([480, 481]);
});

it('finds the first skipped stretch', () => {
  expect(
    findFirstUnwatchedSec([
      [0, 60],
      [60.5, 90],
      [200, 300],
    ]),
  ).toBe(90);
});

it('counts the distinct seconds of any spans in any order', () => {
  const span = fc.tuple(fc.nat(100), fc.nat(20)).map(([start, length]): TimeSpan => [start, start + length]);
  fc.assert(
    fc.property(fc.array(span), (spans) => {
      const seconds = spans.flatMap(([start, end]) =>
        Array.from({ length: end - start }, (_, index) => start + index),
      );
      expect(countWatchedSeconds(spans.reduce(addSpan, []))).toBe(new Set(seconds).size);
    }),
    { seed: 1 },
  );
});
