import { createContext, type ReactNode, type RefObject, use, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Leaves room for the error or hint under a field. */
const FIELD_CLEARANCE = 36;

export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

/** Scrolls the field of `fieldRef` into view once the keyboard has opened for it. iOS does not do so itself. */
export function useRevealAboveKeyboard(fieldRef: RefObject<View | null>, isFocused: boolean): void {
  const revealField = use(RevealFieldContext);

  useEffect(() => {
    if (!isFocused || !revealField) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (fieldRef.current) revealField(fieldRef.current);
    });
    return () => subscription.remove();
  }, [fieldRef, isFocused, revealField]);
}

/** A vertical ScrollView whose buttons work with the keyboard open, and whose focused field stays visible. */
export function FormScrollView({ onScroll, ...props }: Omit<ScrollViewProps, 'onLayout'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const scrollOffset = useRef(0);

  const revealField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + FIELD_CLEARANCE - viewportHeight.current);
      if (y > scrollOffset.current) scrollRef.current?.scrollTo({ y });
    });
  }, []);

  return (
    <RevealFieldContext value={revealField}>
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef as RefObject<View>}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        {...props}
      />
    </RevealFieldContext>
  );
}
