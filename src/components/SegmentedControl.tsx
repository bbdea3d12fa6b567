import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, shadows } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The group's accessible name. */
  label: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isTextLarge ? styles.labelWidth : styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? 'title' : 'body'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.track },
  target: { minHeight: MIN_TOUCH_TARGET, padding: 3 },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.card - 3 },
  selected: { backgroundColor: colors.card, boxShadow: shadows.raised },
});
