import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';

const THUMB_TRAVEL = 20;

interface ToggleIndicatorProps {
  checked: boolean;
}

/** Draws a switch's state. The enclosing row is the control, which gives it a full-size touch target. */
export function ToggleIndicator({ checked }: ToggleIndicatorProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(checked ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, checked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: radii.full, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
