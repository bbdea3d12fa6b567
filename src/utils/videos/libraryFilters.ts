import type { Category, Level, ListVideosApiArg, VideoSummary } from '@/api/generated';

export const CATEGORIES: Category[] = ['wall_pilates', 'hiit', 'toning', 'core', 'mobility', 'full_body'];
export const LENGTHS = ['short', 'medium', 'long'] as const;

export type Length = (typeof LENGTHS)[number];

const DURATION_BOUNDS: Record<Length, ListVideosApiArg> = {
  short: { maxDurationSec: 600 },
  medium: { minDurationSec: 601, maxDurationSec: 1200 },
  long: { minDurationSec: 1201 },
};

export interface LibraryFilters {
  /** Undefined shows every category. */
  collection?: Category | 'favourites';
  level?: Level;
  length?: Length;
  lowImpact?: boolean;
  freeOnly?: boolean;
}

/** Counts the filters that are set in the filter sheet. */
export function countSheetFilters({ level, length, lowImpact, freeOnly }: LibraryFilters): number {
  return [level, length, lowImpact, freeOnly].filter(Boolean).length;
}

export function toListArguments(filters: LibraryFilters, query: string): ListVideosApiArg {
  const { collection, level, length, lowImpact, freeOnly } = filters;
  return {
    query: query || undefined,
    ...(collection === 'favourites' ? { favourites: true } : { category: collection }),
    level,
    ...(length && DURATION_BOUNDS[length]),
    lowImpact: lowImpact || undefined,
    premium: freeOnly ? false : undefined,
  };
}

/** Applies the sheet's filters on the phone. Only the server can search, so nothing matches a `query`. */
export function matchesListArguments(video: VideoSummary, listArguments: ListVideosApiArg): boolean {
  const { query, level, minDurationSec, maxDurationSec, lowImpact, premium } = listArguments;
  return (
    !query &&
    video.level === (level ?? video.level) &&
    video.premium === (premium ?? video.premium) &&
    video.durationSec >= (minDurationSec ?? 0) &&
    video.durationSec <= (maxDurationSec ?? Infinity) &&
    (video.lowImpact || !lowImpact)
  );
}
