import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that acts as a button. */
  selected?: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, onPress, selected, icon: Icon }: ChipProps): ReactNode {
  const color = selected ? 'onPrimary' : 'body';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon && <Icon size={15} color={colors[color]} />}
        <AppText
          variant="smallStrong"
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: 320,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
