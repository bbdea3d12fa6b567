import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { OptionCard } from '@/components/OptionCard';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type Option<Value> = Omit<ComponentProps<typeof OptionCard>, 'selected' | 'onPress'> & { value: Value };

interface OptionGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error: string | null;
}

export function OptionGroup<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: OptionGroupProps<Value>): ReactNode {
  useAnnouncement(error);
  return (
    <>
      {error ? <Notice variant="warning" message={error} /> : null}
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(({ value: optionValue, ...cardProps }) => (
          <OptionCard
            key={cardProps.title}
            {...cardProps}
            selected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.card },
});
