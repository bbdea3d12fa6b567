const LOCALE = 'en-GB';
const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const SPACE_GROUP_SEPARATOR = /(\d)[\s'’](?=\d{3}(\D|$))/g;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Maps full-width and Arabic keypad output to ASCII, and removes spaces between digit groups. */
function normaliseDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .trim()
    .replace(SPACE_GROUP_SEPARATOR, '$1');
}

function parsePointGrouped(digits: string): number {
  return Number(digits.replace(/\./g, '').replace(',', '.'));
}

/**
 * Parses a non-negative number with a decimal comma or point, or returns null.
 * "1,500" is 1500, because `formatNumber` prints it that way.
 */
export function parseDecimal(text: string): number | null {
  const digits = normaliseDigits(text);
  if (COMMA_GROUPED.test(digits)) return Number(digits.replace(/,/g, ''));
  if (PLAIN_DECIMAL.test(digits)) return Number(digits.replace(',', '.'));
  return POINT_GROUPED.test(digits) ? parsePointGrouped(digits) : null;
}

/** Parses a non-negative integer, or returns null. "1,500", "1.500" and "1 500" are all 1500. */
export function parseWholeNumber(text: string): number | null {
  const digits = normaliseDigits(text);
  const value = POINT_GROUPED.test(digits) ? parsePointGrouped(digits) : parseDecimal(digits);
  return Number.isSafeInteger(value) ? value : null;
}

export function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // Adding 0 converts -0 to 0, which would otherwise print as "-0".
  return Math.round(value * factor) / factor + 0;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Formats with thousands separators and without trailing zeros: "1,553", "68.4". */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return roundTo(value, maxFractionDigits).toLocaleString(LOCALE, {
    maximumFractionDigits: maxFractionDigits,
  });
}

/** Formats with thousands separators and exactly `fractionDigits` decimals: "2.40". */
export function formatFixed(value: number, fractionDigits: number): string {
  return roundTo(value, fractionDigits).toLocaleString(LOCALE, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}
