import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/colors';

const WIDTH = 328;
const HEIGHT = 112;
const FOOTPRINT_COUNT = 15;
const TREES = [
  { x: 36, y: 36, radius: 12 },
  { x: 58, y: 36, radius: 8 },
  { x: 214, y: 46, radius: 10 },
];

/** Left and right feet alternate along one period of a sine wave. */
const FOOTPRINTS = Array.from({ length: FOOTPRINT_COUNT }, (_, index) => {
  const phase = (index / FOOTPRINT_COUNT) * 2 * Math.PI;
  const side = index % 2 === 0 ? -5 : 5;
  return { x: 20 + index * 18.5, y: 84 + 9 * Math.sin(phase) + side, angle: 12 * Math.cos(phase) + side };
});

/** A decorative path through hills. Its footprints darken up to `progress`, from 0 to 1. */
export function StepsTrail({ progress }: { progress: number }): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={160} cy={22} r={14} fill={colors.carbs} opacity={0.45} />
        <Path d="M0 44 Q50 16 120 42 T250 36 T328 34 V112 H0 Z" fill={colors.steps} opacity={0.28} />
        {TREES.map(({ x, y, radius }) => (
          <G key={x}>
            <Rect x={x - 1.5} y={y - 6} width={3} height={24} fill={colors.stepsText} />
            <Circle cx={x} cy={y - radius} r={radius} fill={colors.steps} />
          </G>
        ))}
        <Path d="M0 52 Q70 42 160 58 T328 50 V112 H0 Z" fill={colors.stepsTint} />
        {FOOTPRINTS.map(({ x, y, angle }, index) => (
          <G
            key={x}
            transform={`translate(${x} ${y}) rotate(${angle})`}
            fill={colors.stepsText}
            opacity={(index + 1) / FOOTPRINT_COUNT <= progress ? 1 : 0.2}
          >
            <Ellipse cx={3} rx={5} ry={3.3} />
            <Circle cx={-5.5} r={2.4} />
          </G>
        ))}
        <Rect x={299} y={46} width={2.5} height={40} rx={1} fill={colors.body} />
        <Path d="M301.5 47 L319 54 L301.5 61 Z" fill={colors.carbs} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: WIDTH / HEIGHT } });
