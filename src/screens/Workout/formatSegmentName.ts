import type { VideoSegment } from '@/api/generated';
import { i18next } from '@/locales';

export function formatSegmentName({ name, side }: VideoSegment): string {
  return side ? i18next.t(`player.side.${side}`, { name }) : name;
}
