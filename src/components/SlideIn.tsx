import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface SlideInProps {
  children: ReactNode;
  /** The starting distance below the final position. */
  offset: number;
  'aria-hidden'?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SlideIn({ children, offset, style, ...viewProps }: SlideInProps): ReactNode {
  const translateY = useSharedValue(useReducedMotion() ? 0 : offset);
  useEffect(() => {
    translateY.set(withTiming(0, { duration: 260, easing: Easing.out(Easing.cubic) }));
  }, [translateY]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  return (
    <Animated.View style={[style, animatedStyle]} {...viewProps}>
      {children}
    </Animated.View>
  );
}
