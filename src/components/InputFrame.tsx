import type { ReactNode, Ref } from 'react';
import { useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';

import { useRevealAboveKeyboard } from './FormScrollView';

export interface InputFrameProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bordered text input that TextField and SearchField share. */
export function InputFrame({
  leading,
  trailing,
  invalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputFrameProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<View>(null);
  useRevealAboveKeyboard(frameRef, isFocused);
  const hasNumberPad = inputProps.inputMode === 'numeric' || inputProps.inputMode === 'decimal';

  return (
    <View ref={frameRef} style={[styles.frame, isFocused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.primary}
        // iOS number pads have no return key. With this hint, iOS adds a Done button above them.
        enterKeyHint={hasNumberPad ? 'done' : undefined}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTintStrong}` },
  invalid: { borderColor: colors.destructive, boxShadow: `0 0 0 3px ${colors.destructiveTint}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: 16,
    color: colors.title,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
