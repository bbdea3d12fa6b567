import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the phone's text size is too large for layouts that put text side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
