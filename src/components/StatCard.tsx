import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tone, tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import { OptionalTouchable } from './OptionalTouchable';

interface StatCardProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  value?: string;
  caption?: string;
  /** Shows beside the value. */
  trailing?: ReactNode;
  /** A button outside the pressable area, so that screen readers can reach both. */
  action?: ReactNode;
  children?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function StatCard({
  label,
  icon: Icon,
  tone = 'primary',
  value,
  caption,
  trailing,
  action,
  children,
  onPress,
  style,
  testID,
}: StatCardProps): ReactNode {
  return (
    <Card padded={false} style={[styles.card, style]} testID={testID}>
      <OptionalTouchable onPress={onPress} style={styles.body}>
        <View style={styles.labelRow}>
          {Icon && <Icon size={16} color={tones[tone].solid} />}
          <AppText variant="label" style={styles.shrink}>
            {label}
          </AppText>
        </View>
        {value || caption || trailing ? (
          <View style={styles.valueRow}>
            <View style={styles.shrink}>
              {value ? <AppText variant="statistic">{value}</AppText> : null}
              {caption ? <AppText variant="caption">{caption}</AppText> : null}
            </View>
            {trailing}
          </View>
        ) : null}
        {children}
      </OptionalTouchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { flex: 1, gap: spacing.sm, padding: 14 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  shrink: { flexShrink: 1 },
  action: { justifyContent: 'center', paddingRight: 14 },
});
