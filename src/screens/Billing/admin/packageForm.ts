import { z } from 'zod';

import type { PackageDetail, PackageInput, PriceTier, VideoSummary } from '@/api/generated';
import { parseWholeNumber } from '@/utils/numbers';
import { countCharacters } from '@/utils/text';

export const PACKAGE_LIMITS = { title: 60, description: 300, pointsCost: 5000, videos: 40 };

const isBetween = (value: number | null, min: number, max: number): boolean =>
  value !== null && value >= min && value <= max;

/** Each field has one error message, `billing.admin.errors.<field>`, which names its limit. */
export const packageFormSchema = z.object({
  title: z.string().refine((text) => isBetween(countCharacters(text.trim()), 1, PACKAGE_LIMITS.title)),
  description: z.string().refine((text) => countCharacters(text.trim()) <= PACKAGE_LIMITS.description),
  priceTier: z.custom<PriceTier>(),
  pointsCost: z.string().refine((text) => isBetween(parseWholeNumber(text), 1, PACKAGE_LIMITS.pointsCost)),
  videos: z.array(z.custom<VideoSummary>()).min(1).max(PACKAGE_LIMITS.videos),
  isPublished: z.boolean(),
});

export type PackageFormValues = z.infer<typeof packageFormSchema>;

export function toFormValues(detail: PackageDetail | undefined): PackageFormValues {
  return {
    title: detail?.title ?? '',
    description: detail?.description ?? '',
    priceTier: detail?.priceTier ?? 'medium',
    pointsCost: String(detail?.pointsCost ?? 150),
    videos: detail?.videos ?? [],
    isPublished: detail?.isPublished ?? false,
  };
}

export function toPackageInput({ videos, pointsCost, ...values }: PackageFormValues): PackageInput {
  return { ...values, pointsCost: parseWholeNumber(pointsCost) ?? 0, videoIds: videos.map(({ id }) => id) };
}
