import {
  formatDistance,
  formatHeight,
  formatLength,
  formatVolume,
  formatWeight,
  fromDisplayVolume,
  fromDisplayWeight,
  fromFeetAndInches,
  toDisplayVolume,
  toDisplayWeight,
  toFeetAndInches,
} from './units';

function createRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

describe('typed values read back unchanged', () => {
  it.each([153, 154, 155])('%d lb', (pounds) => {
    expect(formatWeight(fromDisplayWeight(pounds, 'imperial'), 'imperial')).toBe(`${pounds} lb`);
  });

  it('5 ft 2 in', () => {
    expect(formatHeight(fromFeetAndInches({ feet: 5, inches: 2 }), 'imperial')).toBe('5 ft 2 in');
  });

  it.each(['metric', 'imperial'] as const)('every %s weight with one decimal', (units) => {
    const weights = createRange(300, 7000).map((tenths) => tenths / 10);
    expect(weights.map((weight) => toDisplayWeight(fromDisplayWeight(weight, units), units))).toEqual(
      weights,
    );
  });

  it('every height in whole inches', () => {
    const heights = createRange(3, 7).flatMap((feet) =>
      createRange(0, 11).map((inches) => ({ feet, inches })),
    );
    expect(heights.map((height) => toFeetAndInches(fromFeetAndInches(height)))).toEqual(heights);
  });

  it('every volume in fluid ounces with one decimal', () => {
    const volumes = createRange(1, 2000).map((tenths) => tenths / 10);
    expect(
      volumes.map((volume) => toDisplayVolume(fromDisplayVolume(volume, 'imperial'), 'imperial')),
    ).toEqual(volumes);
  });
});

describe('formatting', () => {
  it('carries 12 rounded inches into the next foot', () => {
    expect(formatHeight(182, 'imperial')).toBe('6 ft 0 in');
  });

  it.each([
    ['metric', '2.41 km'],
    ['imperial', '1.50 mi'],
  ] as const)('formats a %s distance', (units, expected) => {
    expect(formatDistance(2410, units)).toBe(expected);
  });

  it('formats an elevation in feet', () => {
    expect(formatLength(34, 'imperial')).toBe('112 ft');
  });

  it.each([
    [250, '250 ml'],
    [1250, '1.25 L'],
    [2000, '2 L'],
    [1333, '1,333 ml'],
  ])('formats %d ml as %p', (volumeMl, expected) => {
    expect(formatVolume(volumeMl, 'metric')).toBe(expected);
  });
});
