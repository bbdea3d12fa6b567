import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors, type Tone, tones } from '@/constants/colors';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size: number;
  strokeWidth?: number;
  tone?: Tone;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size,
  strokeWidth = Math.min(16, size / 10),
  tone = 'primary',
  children,
}: ProgressRingProps): ReactNode {
  const { fraction, percent } = useAnimatedProgress(progress);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.drawing}
      >
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={tone === 'primary' ? colors.track : tones[tone].tint} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={tones[tone].solid}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
