import { type ReactNode, type Ref, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

/** react-native-web builds `Text` and `TextInput` with `forwardRef`, which returns this shape. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

let fontScale = 1;

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function scaleTextProps(props: TextProps, scale: number): TextProps {
  if (scale === 1 || props.allowFontScaling === false) return props;
  // As in React Native, a `maxFontSizeMultiplier` of 0 means no limit.
  const multiplier = Math.min(scale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
  return { ...props, style: [props.style, scaledStyle] };
}

function addFontScaling(component: ForwardRefComponent): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const scale = useSyncExternalStore(subscribeToDimensions, () => fontScale);
    return renderUnscaled(scaleTextProps(props, scale), ref);
  };
}

/**
 * Emulates the phone's text size setting. react-native-web always reports a `fontScale` of 1, and ignores
 * `allowFontScaling` and `maxFontSizeMultiplier`. Call it once, before the first render.
 */
export function installFontScaling(): void {
  // Listeners run in order of registration, so `useWindowDimensions` receives the changed object.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  for (const component of [Text, TextInput]) addFontScaling(component as unknown as ForwardRefComponent);
}

export function setFontScale(scale: number): void {
  fontScale = scale;
  visualViewport?.dispatchEvent(new Event('resize'));
}
