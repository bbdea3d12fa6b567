import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { OptionalTouchable } from './OptionalTouchable';
import { ToggleIndicator } from './ToggleIndicator';
import { Touchable } from './Touchable';

interface SettingRowProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  description?: string;
  value?: string;
  onPress?: () => void;
  destructive?: boolean;
  checked?: boolean;
  /** Makes the row a switch. */
  onCheckedChange?: (checked: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function SettingRow({
  label,
  icon,
  tone = 'neutral',
  description,
  value,
  onPress,
  destructive = false,
  checked = false,
  onCheckedChange,
  disabled = false,
  testID,
}: SettingRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {icon && !isTextLarge && <IconTile icon={icon} tone={destructive ? 'destructive' : tone} size={32} />}
      <View style={styles.text}>
        <View style={styles.labelRow}>
          <AppText color={destructive ? 'destructive' : 'title'} style={styles.label}>
            {label}
          </AppText>
          {value ? (
            <AppText variant="small" style={styles.value}>
              {value}
            </AppText>
          ) : null}
        </View>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
    </>
  );

  if (onCheckedChange) {
    return (
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={checked}
        accessibilityHint={description}
        disabled={disabled}
        onPress={() => onCheckedChange(!checked)}
        style={[styles.row, disabled && styles.disabled]}
        testID={testID}
      >
        {content}
        <ToggleIndicator checked={checked} />
      </Touchable>
    );
  }
  return (
    <OptionalTouchable onPress={disabled ? undefined : onPress} style={styles.row} testID={testID}>
      {content}
      {onPress && !destructive && !disabled && <ChevronRight size={18} color={colors.secondary} />}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  disabled: { opacity: 0.45 },
  text: { flex: 1 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1, fontWeight: '500' },
  value: { flexShrink: 1 },
});
