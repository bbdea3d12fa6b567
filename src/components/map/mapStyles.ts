import { colors } from '@/constants/colors';
import type { MapLine } from '@/services/MapView';

interface LineStyle {
  color: string;
  width: number;
  dashes?: number[];
  zIndex: number;
}

export const FOCUS_PADDING = 40;

export const LINE_STYLES: Record<MapLine['kind'], LineStyle> = {
  planned: { color: '#7fb2f8', width: 6, zIndex: 1 },
  gap: { color: colors.secondary, width: 3, dashes: [2, 8], zIndex: 2 },
  walked: { color: colors.primary, width: 6, zIndex: 3 },
};
