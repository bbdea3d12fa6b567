import { z } from 'zod';

import type { PackageDetail, PackageInput, PriceTier, VideoSummary } from '@/api/generated';
import { parseWholeNumber } from '@/utils/numbers';
import { createTextSchema } from '@/utils/textSchema';

export const PACKAGE_LIMITS = { title: 60, description: 300, pointsCost: 5000, videos: 40 };

/** Each field has one error message, `billing.admin.errors.<field>`, which names its limit. */
export const packageFormSchema = z.object({
  title: createTextSchema(PACKAGE_LIMITS.title).min(1),
  description: createTextSchema(PACKAGE_LIMITS.description),
  priceTier: z.custom<PriceTier>(),
  pointsCost: z.string().transform(parseWholeNumber).pipe(z.number().min(1).max(PACKAGE_LIMITS.pointsCost)),
  videos: z.array(z.custom<VideoSummary>()).min(1).max(PACKAGE_LIMITS.videos),
  isPublished: z.boolean(),
});

export type PackageFormValues = z.output<typeof packageFormSchema>;

export function toFormValues(detail: PackageDetail | undefined): z.input<typeof packageFormSchema> {
  return {
    title: detail?.title ?? '',
    description: detail?.description ?? '',
    priceTier: detail?.priceTier ?? 'medium',
    pointsCost: String(detail?.pointsCost ?? 150),
    videos: detail?.videos ?? [],
    isPublished: detail?.isPublished ?? false,
  };
}

export function toPackageInput({ videos, ...values }: PackageFormValues): PackageInput {
  return { ...values, videoIds: videos.map(({ id }) => id) };
}
