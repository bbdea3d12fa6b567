import type { Measure, RecipeIngredient } from '@/api/generated';
import { i18next } from '@/locales';
import { formatGrams } from '@/utils/food/foodItem';
import { formatNumber, parseDecimal } from '@/utils/numbers';
import type { UnitSystem } from '@/utils/units';

const GRAMS_PER_OUNCE = 28.349523125;
/** Larger quantities are shown as whole numbers. */
const MAX_FRACTIONAL_QUANTITY = 10;
const FRACTIONS = [
  { value: 0, symbol: '' },
  { value: 1 / 8, symbol: '⅛' },
  { value: 1 / 4, symbol: '¼' },
  { value: 1 / 3, symbol: '⅓' },
  { value: 1 / 2, symbol: '½' },
  { value: 2 / 3, symbol: '⅔' },
  { value: 3 / 4, symbol: '¾' },
  { value: 1, symbol: '' },
];
const TYPED_FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;

export function scaleIngredient(ingredient: RecipeIngredient, factor: number): RecipeIngredient {
  const { measure, grams } = ingredient;
  return {
    ...ingredient,
    measure: { ...measure, quantity: measure.quantity * factor },
    grams: grams * factor,
  };
}

/** Rounds to the nearest fraction that a cook can measure, and never to zero. */
function roundQuantity(quantity: number): { value: number; text: string } {
  if (quantity >= MAX_FRACTIONAL_QUANTITY) return { value: quantity, text: formatNumber(quantity) };
  const wholePart = Math.floor(quantity);
  const remainder = Math.max(quantity, 1 / 8) - wholePart;
  const fraction = FRACTIONS.reduce((nearest, candidate) =>
    Math.abs(candidate.value - remainder) < Math.abs(nearest.value - remainder) ? candidate : nearest,
  );
  const value = wholePart + fraction.value;
  return { value, text: `${Math.floor(value) || ''}${fraction.symbol}` };
}

/** Returns "1½ cups", "¼ tsp" or "6". */
export function formatMeasure({ quantity, unit }: Measure): string {
  const { value, text } = roundQuantity(quantity);
  return i18next.t(`recipes.units.${unit}`, { count: Math.ceil(value), quantity: text });
}

/** Weights under an ounce stay in grams, because kitchen scales cannot show them in ounces. */
export function formatIngredientWeight(grams: number, units: UnitSystem): string {
  if (units === 'metric' || grams < GRAMS_PER_OUNCE) return formatGrams(Math.max(grams, 0.1));
  return i18next.t('recipes.ounces', { value: formatNumber(grams / GRAMS_PER_OUNCE, 1) });
}

/** Parses "2", "0,5", "1/2", "1 1/2" or "1½", or returns null. */
export function parseQuantity(text: string): number | null {
  // NFKC expands "½" to "1⁄2", which must not join the digit before it.
  const expandedText = text
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .trim();
  const match = TYPED_FRACTION.exec(expandedText);
  return match ? Number(match[1] ?? 0) + Number(match[2]) / Number(match[3]) : parseDecimal(text);
}
