import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

interface OptionalTouchableProps {
  children: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A button when `onPress` is given, otherwise a plain view. */
export function OptionalTouchable({
  onPress,
  'aria-label': label,
  ...viewProps
}: OptionalTouchableProps): ReactNode {
  return onPress ? (
    <Touchable onPress={onPress} aria-label={label} {...viewProps} />
  ) : (
    <View {...viewProps} />
  );
}
