import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';

const WIDTH = 92;
const CAP_HEIGHT = 30;
const BODY_HEIGHT = 146;
const WAVE_HEIGHT = 10;
const WAVE_PATH = `M0 5 Q23 -3 46 5 T92 5 V${BODY_HEIGHT + WAVE_HEIGHT} H0 Z`;
const BACK_WAVE_PATH = 'M0 3 Q23 11 46 3 T92 3 V20 H0 Z';
const MARK_LEVELS = [0.25, 0.5, 0.75];

/** A bottle that fills to `progress`, from 0 to 1. */
export function WaterBottle({ progress, label }: { progress: number; label: string }): ReactNode {
  const { fraction, percent } = useAnimatedProgress(progress);
  const waterStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: BODY_HEIGHT - fraction.get() * (BODY_HEIGHT + WAVE_HEIGHT) }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width={WIDTH} height={CAP_HEIGHT}>
        <Rect x={29} y={18} width={34} height={12} fill={colors.waterTint} />
        <Rect x={24} y={0} width={44} height={21} rx={6} fill={colors.waterText} />
        <Path d="M36 6v9M46 6v9M56 6v9" stroke={colors.water} strokeWidth={2} strokeLinecap="round" />
      </Svg>
      <View style={styles.body}>
        <Animated.View style={waterStyle}>
          <Svg width={WIDTH} height={BODY_HEIGHT + WAVE_HEIGHT}>
            <Path d={BACK_WAVE_PATH} fill={colors.water} opacity={0.4} />
            <Path d={WAVE_PATH} fill={colors.water} />
            <Circle cx={40} cy={34} r={4} fill={colors.card} opacity={0.45} />
            <Circle cx={52} cy={52} r={2.5} fill={colors.card} opacity={0.45} />
            <Circle cx={36} cy={78} r={3} fill={colors.card} opacity={0.35} />
            <Circle cx={50} cy={116} r={4.5} fill={colors.card} opacity={0.3} />
          </Svg>
        </Animated.View>
        <Svg width={WIDTH} height={BODY_HEIGHT} style={StyleSheet.absoluteFill}>
          <Rect x={12} y={28} width={7} height={90} rx={3.5} fill={colors.card} opacity={0.55} />
          {MARK_LEVELS.map((level) => (
            <Rect
              key={level}
              x={70}
              y={BODY_HEIGHT * level}
              width={14}
              height={2.5}
              rx={1}
              fill={colors.card}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    width: WIDTH,
    height: BODY_HEIGHT,
    overflow: 'hidden',
    borderRadius: 18,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: colors.waterTint,
  },
});
