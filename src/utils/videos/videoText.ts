import type { VideoSummary } from '@/api/generated';
import { i18next } from '@/locales';

import { toWholeMinutes } from '../dates';
import { formatNumber } from '../numbers';

const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

export function formatMinutes(durationSec: number): string {
  return i18next.t('library.minutes', { minutes: toWholeMinutes(durationSec) });
}

export function formatKcal(kcal: number): string {
  return i18next.t('library.kcal', { kcal: formatNumber(kcal) });
}

/** Returns a caption such as "12 min · 38 kcal". */
export function describeEffort(durationSec: number, kcal: number): string {
  return `${formatMinutes(durationSec)} · ${formatKcal(kcal)}`;
}

/** Returns a caption such as "12 min · Beginner". */
export function describeVideo({ durationSec, level }: Pick<VideoSummary, 'durationSec' | 'level'>): string {
  return `${formatMinutes(durationSec)} · ${i18next.t(`plan.levels.${level}`)}`;
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= BYTES_PER_GIGABYTE)
    return i18next.t('library.gigabytes', { size: formatNumber(sizeBytes / BYTES_PER_GIGABYTE, 1) });
  return i18next.t('library.megabytes', { size: formatNumber(Math.ceil(sizeBytes / BYTES_PER_MEGABYTE)) });
}
