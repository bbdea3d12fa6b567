import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Picture } from '@/components/Picture';

const THUMBNAIL_ASPECT_RATIO = 4 / 3;
const MAX_HEIGHT_RATIO = 0.5;
const TOP_EDGE_SCALE = 100;

/** Returns the share of the window that shows a whole thumbnail below the status bar. */
export function useHeroHeightRatio(): number {
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return Math.min(MAX_HEIGHT_RATIO, (top + width / THUMBNAIL_ASPECT_RATIO) / height);
}

/** Thumbnails are framed closely, so the status bar covers a stretched top edge and not the coach's head. */
export function WorkoutHero({ imageUri }: { imageUri: string }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.frame, { paddingTop: top }]}>
      <Image source={imageUri} contentFit="fill" style={[StyleSheet.absoluteFill, styles.topEdge]} />
      <Picture image={imageUri} style={styles.frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  topEdge: { transformOrigin: 'top', transform: [{ scaleY: TOP_EDGE_SCALE }] },
});
