import type { Goal } from '@/api/generated';
import type { PictureSource } from '@/components/Picture';
import coreImage from '@assets/illustrations/goal-core.webp';
import fatBurnImage from '@assets/illustrations/goal-fat-burn.webp';
import fullBodyImage from '@assets/illustrations/goal-full-body.webp';
import mobilityImage from '@assets/illustrations/goal-mobility.webp';

export const GOAL_IMAGES: Record<Goal, PictureSource> = {
  fat_burn: fatBurnImage,
  core: coreImage,
  full_body: fullBodyImage,
  mobility: mobilityImage,
};
