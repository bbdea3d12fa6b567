import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface KeyboardAvoidingContainerProps {
  children: ReactNode;
  /** Bottom safe-area padding inside `children`, which the keyboard may cover. */
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Uses padding on both platforms, because an edge-to-edge Android window is not resized by the keyboard. */
export function KeyboardAvoidingContainer({
  children,
  bottomInset,
  style,
  testID,
}: KeyboardAvoidingContainerProps) {
  const containerRef = useRef<View>(null);
  // KeyboardAvoidingView measures itself relative to its parent, so it needs the parent's window offset.
  const [topOffset, setTopOffset] = useState(0);
  const measureTopOffset = () =>
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY));

  return (
    <View ref={containerRef} onLayout={measureTopOffset} style={[styles.fill, style]} testID={testID}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset - bottomInset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
