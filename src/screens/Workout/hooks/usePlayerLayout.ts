import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VIDEO_ASPECT_RATIO = 4 / 3;
const MIN_VIDEO_HEIGHT = 180;
/** The height of everything but the video, with the timer under the exercise's name or beside it. */
const STACKED_CONTROLS_HEIGHT = 460;
const COMPACT_CONTROLS_HEIGHT = 346;

export interface PlayerLayout {
  videoHeight: number;
  isCompact: boolean;
}

/** Gives the video the full width where it can, and fits the controls under it without scrolling. */
export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = height - top - bottom;
  const videoHeight = Math.min(
    width / VIDEO_ASPECT_RATIO,
    Math.max(MIN_VIDEO_HEIGHT, safeHeight - COMPACT_CONTROLS_HEIGHT),
  );
  return { videoHeight, isCompact: safeHeight - videoHeight < STACKED_CONTROLS_HEIGHT };
}
