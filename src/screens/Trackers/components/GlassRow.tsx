import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { clamp } from '@/utils/numbers';

const WIDTH = 16;
const HEIGHT = 22;
const TAPER = 2.5;
const STROKE_WIDTH = 2;

/** Returns the outline of a glass from its base up to `level` (0..1), inset by the stroke. */
function getOutline(level: number): string {
  const edge = STROKE_WIDTH / 2;
  const base = HEIGHT - edge;
  const top = base - (HEIGHT - STROKE_WIDTH) * level;
  const topInset = edge + TAPER * (1 - level);
  const baseInset = edge + TAPER;
  return `${topInset},${top} ${WIDTH - topInset},${top} ${WIDTH - baseInset},${base} ${baseInset},${base}`;
}

function Glass({ level }: { level: number }): ReactNode {
  const stroke = { strokeWidth: STROKE_WIDTH, strokeLinejoin: 'round' } as const;
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Polygon points={getOutline(1)} fill={colors.inputBorder} stroke={colors.inputBorder} {...stroke} />
      {level > 0.05 && (
        <Polygon points={getOutline(level)} fill={colors.water} stroke={colors.water} {...stroke} />
      )}
    </Svg>
  );
}

/** Decorative: the card's label has the same figures. */
export function GlassRow({ glassCount, progress }: { glassCount: number; progress: number }): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: glassCount }, (_, index) => (
        <Glass key={index} level={clamp(progress * glassCount - index, 0, 1)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 7 } });
