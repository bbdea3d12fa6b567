import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/constants/colors';

const PIECE_COLORS = [colors.primary, colors.protein, colors.carbs, colors.fat, colors.fasting, colors.water];
const PIECE_COUNT = 36;
const DURATION_MS = 2600;

interface ConfettiPieceProps {
  index: number;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, progress }: ConfettiPieceProps): ReactNode {
  const { width, height } = useWindowDimensions();
  // Multiples of irrational numbers, modulo 1, spread the pieces evenly without a random generator.
  const left = ((index * 0.618034) % 1) * width;
  const speed = 0.45 + ((index * 0.414214) % 1) * 0.55;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: Math.sin(time * 9 + index) * 18 },
        { translateY: time * speed * height },
        { rotate: `${index * 40 + time * speed * 900}deg` },
      ],
    };
  });
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return <Animated.View style={[styles.piece, { left, backgroundColor }, animatedStyle]} />;
}

/** Drops confetti over its parent once. */
export function Celebration(): ReactNode {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -16, width: 8, height: 14, borderRadius: 2 },
});
