import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET } from '@/constants/layout';
import type { MapMarker } from '@/services/MapView';

const CENTER = { cx: MIN_TOUCH_TARGET / 2, cy: MIN_TOUCH_TARGET / 2 };

const DOTS = {
  start: { r: 8, fill: colors.success, stroke: colors.card, hasHalo: false },
  waypoint: { r: 6, fill: colors.card, stroke: colors.primary, hasHalo: false },
  selected: { r: 10, fill: colors.warning, stroke: colors.card, hasHalo: true },
  position: { r: 10, fill: colors.primary, stroke: colors.card, hasHalo: true },
};

export function MarkerDot({ kind }: Pick<MapMarker, 'kind'>): ReactNode {
  const { hasHalo, ...dot } = DOTS[kind];
  return (
    <Svg width={MIN_TOUCH_TARGET} height={MIN_TOUCH_TARGET}>
      {hasHalo && <Circle {...CENTER} r={MIN_TOUCH_TARGET / 2} fill={dot.fill} fillOpacity={0.2} />}
      <Circle {...CENTER} {...dot} strokeWidth={3} />
    </Svg>
  );
}
