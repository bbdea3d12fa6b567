import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { clamp } from '@/utils/numbers';

/** Clamps `progress` to 0..1 (NaN becomes 0) and animates towards it. Reduced motion makes it jump. */
export function useAnimatedProgress(progress: number): { fraction: SharedValue<number>; percent: number } {
  const target = clamp(progress || 0, 0, 1);
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(withTiming(target, { duration: 500 }));
  }, [fraction, target]);
  return { fraction, percent: Math.round(target * 100) };
}
