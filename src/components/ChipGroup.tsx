import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface ChipGroupProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A labelled choice of one value, as wrapping chips. */
export function ChipGroup<Value extends string | undefined>({
  label,
  values,
  value,
  getLabel,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <AppText variant="smallStrong" color="body">
        {label}
      </AppText>
      <ChipRow wrap>
        {values.map((option) => (
          <Chip
            key={String(option)}
            label={getLabel(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.xs },
});
