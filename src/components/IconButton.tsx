import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, shadows } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii } from '@/constants/layout';

import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'title',
  tonal: 'primary',
  muted: 'title',
  outline: 'title',
  primary: 'onPrimary',
  floating: 'title',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** Diameter of the visible circle. The touch target is never smaller than 44. */
  size?: number;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  size = MIN_TOUCH_TARGET,
  color = ICON_COLORS[variant],
  filled = false,
  disabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon size={Math.round(size / 4 + 10)} color={colors[color]} fill={filled ? colors[color] : 'none'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: 0.35 },
  plain: { backgroundColor: colors.transparent },
  tonal: { backgroundColor: colors.primaryTint },
  muted: { backgroundColor: colors.muted },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  primary: { backgroundColor: colors.primary },
  floating: { backgroundColor: colors.card, boxShadow: shadows.raised },
});
