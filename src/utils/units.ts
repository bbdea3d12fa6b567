import { formatFixed, formatNumber, roundTo } from './numbers';

export type UnitSystem = 'metric' | 'imperial';

export interface FeetAndInches {
  feet: number;
  inches: number;
}

export const ML_PER_FLUID_OUNCE = 29.5735295625;
const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;
const ML_PER_LITRE = 1000;

const UNIT_LABELS = {
  metric: { weight: 'kg', distance: 'km', length: 'm', volume: 'ml' },
  imperial: { weight: 'lb', distance: 'mi', length: 'ft', volume: 'fl oz' },
} as const;

/** The size of one display unit in the stored unit (kg, m or ml). */
const UNIT_SIZES = {
  metric: { weight: 1, distance: 1000, length: 1, volume: 1 },
  imperial: { weight: 0.45359237, distance: 1609.344, length: 0.3048, volume: ML_PER_FLUID_OUNCE },
} as const;

export function getUnitLabels(units: UnitSystem): (typeof UNIT_LABELS)[UnitSystem] {
  return UNIT_LABELS[units];
}

/** Pounds have one decimal; kilograms keep both stored decimals, so "68.45" reads back unchanged. */
export function toDisplayWeight(weightKg: number, units: UnitSystem): number {
  return roundTo(weightKg / UNIT_SIZES[units].weight, units === 'metric' ? 2 : 1);
}

/** Returns kilograms to two decimals, the precision at which 0.1 lb survives the round trip. */
export function fromDisplayWeight(weight: number, units: UnitSystem): number {
  return roundTo(weight * UNIT_SIZES[units].weight, 2);
}

export function formatWeight(weightKg: number, units: UnitSystem): string {
  return `${formatNumber(toDisplayWeight(weightKg, units), 2)} ${UNIT_LABELS[units].weight}`;
}

export function toFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Returns whole centimetres. */
export function fromFeetAndInches({ feet, inches }: FeetAndInches): number {
  return Math.round((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH);
}

export function formatHeight(heightCm: number, units: UnitSystem): string {
  if (units === 'metric') return `${formatNumber(heightCm)} cm`;
  const { feet, inches } = toFeetAndInches(heightCm);
  return `${feet} ft ${inches} in`;
}

/** Returns kilometres or miles to two decimals. */
export function toDisplayDistance(distanceM: number, units: UnitSystem): number {
  return roundTo(distanceM / UNIT_SIZES[units].distance, 2);
}

export function formatDistance(distanceM: number, units: UnitSystem): string {
  return `${formatFixed(toDisplayDistance(distanceM, units), 2)} ${UNIT_LABELS[units].distance}`;
}

/** Formats a short distance or an elevation in whole metres or feet. */
export function formatLength(lengthM: number, units: UnitSystem): string {
  return `${formatNumber(lengthM / UNIT_SIZES[units].length)} ${UNIT_LABELS[units].length}`;
}

/** Returns whole millilitres, or US fluid ounces to one decimal. */
export function toDisplayVolume(volumeMl: number, units: UnitSystem): number {
  return roundTo(volumeMl / UNIT_SIZES[units].volume, units === 'metric' ? 0 : 1);
}

/** Returns whole millilitres. */
export function fromDisplayVolume(volume: number, units: UnitSystem): number {
  return Math.round(volume * UNIT_SIZES[units].volume);
}

/** Formats as "250 ml", "1.25 L" or "8.5 fl oz". Litres are used only where two decimals are exact. */
export function formatVolume(volumeMl: number, units: UnitSystem): string {
  if (units === 'metric' && volumeMl >= ML_PER_LITRE && volumeMl % 10 === 0) {
    return `${formatNumber(volumeMl / ML_PER_LITRE, 2)} L`;
  }
  return `${formatNumber(toDisplayVolume(volumeMl, units), 1)} ${UNIT_LABELS[units].volume}`;
}
