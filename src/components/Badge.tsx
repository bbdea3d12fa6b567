import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone, tones } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';

const ON_PRIMARY_PALETTE = { tint: colors.onPrimaryOverlay, text: colors.onPrimary };

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPrimary?: boolean;
}

export function Badge({ label, tone = 'neutral', icon: Icon, onPrimary = false }: BadgeProps): ReactNode {
  const { tint, text } = onPrimary ? ON_PRIMARY_PALETTE : tones[tone];
  // The outer row keeps the badge at its content width inside a column.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {Icon && <Icon size={13} color={text} />}
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.label, { color: text }]}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
