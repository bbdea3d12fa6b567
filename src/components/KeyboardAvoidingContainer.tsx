import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface KeyboardAvoidingContainerProps {
  children: ReactNode;
  /** Bottom safe-area padding inside `children`, which the keyboard may cover. */
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Returns the window position of the keyboard's top edge, or undefined while it is hidden. */
function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined));

  useEffect(() => {
    // Only iOS emits the `Will` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setTop(event.endCoordinates.screenY);
      }),
      Keyboard.addListener('keyboardDidShow', (event) => setTop(event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardWillHide', () => setTop(undefined)),
      Keyboard.addListener('keyboardDidHide', () => setTop(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return top;
}

/**
 * Pads the part that the keyboard covers, because an edge-to-edge Android window is not resized.
 * KeyboardAvoidingView is unsuitable: it ignores a keyboard that stays open from the previous screen.
 */
export function KeyboardAvoidingContainer({
  children,
  bottomInset,
  style,
  testID,
}: KeyboardAvoidingContainerProps): ReactNode {
  const containerRef = useRef<View>(null);
  const [bottom, setBottom] = useState(0);
  const keyboardTop = useKeyboardTop();
  // iOS can report a top of 0 when "Prefer Cross-Fade Transitions" is on.
  const paddingBottom = keyboardTop ? Math.max(0, bottom - bottomInset - keyboardTop) : 0;
  const measureBottom = () =>
    containerRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => setBottom(pageY + height));

  return (
    <View
      ref={containerRef}
      onLayout={measureBottom}
      style={[styles.fill, style, { paddingBottom }]}
      testID={testID}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
