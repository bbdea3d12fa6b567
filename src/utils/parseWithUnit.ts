import { parseDecimal } from './numbers';

/** Parses like `parseDecimal`, and accepts one of `unitNames` after the number, as in a pasted "240 kcal". */
export function parseWithUnit(text: string, unitNames: string[]): number | null {
  const lowerCaseText = text.trim().toLowerCase();
  const numbers = ['', ...unitNames]
    .filter((name) => lowerCaseText.endsWith(name))
    .map((name) => parseDecimal(lowerCaseText.slice(0, lowerCaseText.length - name.length)));
  return numbers.find((value) => value !== null) ?? null;
}
