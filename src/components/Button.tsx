import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, type Tone, tones } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'ghost' | 'destructive' | 'onPrimary';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  /** Recolours the tonal and ghost variants. */
  tone?: Tone;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function getPalette(variant: ButtonVariant, tone: Tone): { fill: string; text: string; border?: string } {
  switch (variant) {
    case 'primary':
      return { fill: colors.primary, text: colors.onPrimary };
    case 'secondary':
      return { fill: colors.card, text: colors.title, border: colors.outline };
    case 'tonal':
      return {
        fill: tones[tone].tint,
        text: tones[tone].text,
        border: tone === 'primary' ? colors.primaryBorder : undefined,
      };
    case 'ghost':
      return { fill: colors.transparent, text: tones[tone].text };
    case 'destructive':
      return { fill: colors.destructive, text: colors.onPrimary };
    case 'onPrimary':
      return { fill: colors.card, text: colors.primary };
  }
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  tone = 'primary',
  icon: Icon,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { fill, text, border = colors.transparent } = getPalette(variant, tone);
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={text} />}
      {!loading && Icon && <Icon size={isSmall ? 16 : 19} color={text} />}
      <AppText
        variant="button"
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.label, isSmall && styles.smallLabel, { color: text }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  small: { minHeight: MIN_TOUCH_TARGET, gap: 6, paddingHorizontal: 14 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14, lineHeight: 19 },
});
