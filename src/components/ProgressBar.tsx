import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, type Tone, tones } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ progress, label, tone = 'primary', height = 8 }: ProgressBarProps): ReactNode {
  const { fraction, percent } = useAnimatedProgress(progress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].solid }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.full },
});
