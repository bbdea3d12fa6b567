import fc from 'fast-check';

import { formatFixed, formatNumber, parseDecimal, parseWholeNumber } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['68,4', 68.4],
    [' 68.4 ', 68.4],
    ['68.', 68],
    [',5', 0.5],
    ['0,250', 0.25],
    ['1,500', 1500],
    ['1,500.5', 1500.5],
    ['1.500,5', 1500.5],
    ['1\u202f500,5', 1500.5],
    ['６８．４', 68.4],
    ['٦٨٫٤', 68.4],
  ])('reads %p as %p', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '.', 'abc', '-5', '1e3', '0x10', '6 8', '68,4,2', 'Infinity'])(
    'returns null for %p',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it('reads back whatever formatNumber prints', () => {
    fc.assert(
      fc.property(fc.nat(1e9), (hundredths) => {
        expect(parseDecimal(formatNumber(hundredths / 100, 2))).toBe(hundredths / 100);
      }),
      { seed: 1 },
    );
  });
});

describe('parseWholeNumber', () => {
  it.each(['1500', '1,500', '1.500', '1 500', "1'500", '1500.0'])('reads %p as 1500', (text) => {
    expect(parseWholeNumber(text)).toBe(1500);
  });

  it.each(['15.5', '1,5', '', '9'.repeat(30)])('returns null for %p', (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});

describe('formatting', () => {
  it('omits the sign of a negative value that rounds to zero', () => {
    expect(formatNumber(-0.2)).toBe('0');
  });

  it('keeps trailing zeros in formatFixed', () => {
    expect(formatFixed(1234.5, 2)).toBe('1,234.50');
  });
});
