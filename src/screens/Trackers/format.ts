import { i18next } from '@/locales';
import { addLocalDays, formatLocalDate, type LocalDate, toLocalDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { formatVolume, getUnitLabels, toDisplayVolume, type UnitSystem } from '@/utils/units';

const { t } = i18next;

/** Returns litres or whole fluid ounces, without the unit. */
export function formatWaterNumber(ml: number, units: UnitSystem): string {
  return units === 'metric' ? formatNumber(ml / 1000, 2) : formatNumber(toDisplayVolume(ml, units));
}

/** Rounds to whole fluid ounces, because a sum of glasses that were stored in millilitres is inexact. */
export function formatWaterTotal(ml: number, units: UnitSystem): string {
  return units === 'metric'
    ? formatVolume(ml, units)
    : `${formatWaterNumber(ml, units)} ${getUnitLabels(units).volume}`;
}

/** Formats as "1.25 of 2 L" or "40 of 64 fl oz". */
export function formatWaterProgress(totalMl: number, targetMl: number, units: UnitSystem): string {
  const unit = units === 'metric' ? 'L' : getUnitLabels(units).volume;
  return t('trackers.water.progress', {
    total: formatWaterNumber(totalMl, units),
    target: `${formatWaterNumber(targetMl, units)} ${unit}`,
  });
}

function splitDuration(totalSeconds: number): { hours: number; minutes: string } {
  const totalMinutes = Math.floor(totalSeconds / 60);
  return { hours: Math.floor(totalMinutes / 60), minutes: String(totalMinutes % 60).padStart(2, '0') };
}

/** Formats as "12 h 40 min". */
export function formatDuration(totalSeconds: number): string {
  return t('trackers.duration', splitDuration(totalSeconds));
}

/** Formats as "12:40". */
export function formatHoursAndMinutes(totalSeconds: number): string {
  const { hours, minutes } = splitDuration(totalSeconds);
  return `${hours}:${minutes}`;
}

/** Names the day of `instant` for the middle of a sentence. */
export function formatRelativeDay(instant: Date, today: LocalDate): string {
  const date = toLocalDate(instant);
  if (date === today) return t('trackers.fasting.days.today');
  if (date === addLocalDays(today, -1)) return t('trackers.fasting.days.yesterday');
  if (date === addLocalDays(today, 1)) return t('trackers.fasting.days.tomorrow');
  return formatLocalDate(date, 'EEEE');
}

/** Formats a weight that is already in display units, as "2.5 kg". */
export function formatDisplayWeight(weight: number, units: UnitSystem): string {
  return `${formatNumber(weight, 2)} ${getUnitLabels(units).weight}`;
}

/** Formats a change in display units as "−2.5 kg", "+0.4 lb" or "No change". */
export function formatWeightChange(change: number, units: UnitSystem): string {
  if (change === 0) return t('trackers.weight.noChange');
  return `${change < 0 ? '−' : '+'}${formatDisplayWeight(Math.abs(change), units)}`;
}
