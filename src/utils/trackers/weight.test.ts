import { buildWeight } from '@test/factories/trackers';

import { getDisplayWeightChange, listDailyWeights } from './weight';

it('lists the last weight of each date, in date order', () => {
  const entries = [
    buildWeight(new Date(2027, 0, 11, 20), 68.9),
    buildWeight(new Date(2027, 0, 11, 7), 68.4),
    buildWeight(new Date(2027, 0, 4, 7), 70),
  ];

  expect(listDailyWeights(entries).map(({ weightKg }) => weightKg)).toEqual([70, 68.9]);
});

it('returns the difference of the displayed pounds, 154.3 and 154.1', () => {
  expect(getDisplayWeightChange(70.01, 69.88, 'imperial')).toBeCloseTo(-0.2);
});
