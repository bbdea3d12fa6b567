import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import { MAX_FONT_SCALE, type TextVariant, typography } from '@/constants/typography';

/** Large variants scale less than body text, as the platforms' own headings do. */
const MAX_SCALED_FONT_SIZE = 40;
const MIN_FONT_SCALE_LIMIT = 1.2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color, align, style, ...textProps }: AppTextProps): ReactNode {
  const variantStyle = typography[variant];
  const scaleLimit = Math.max(MIN_FONT_SCALE_LIMIT, MAX_SCALED_FONT_SIZE / variantStyle.fontSize);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, scaleLimit)}
      style={[variantStyle, color && { color: colors[color] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
