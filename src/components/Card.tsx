import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { OptionalTouchable } from './OptionalTouchable';

interface CardProps extends ComponentProps<typeof OptionalTouchable> {
  padded?: boolean;
}

export function Card({ padded = true, style, ...containerProps }: CardProps): ReactNode {
  return <OptionalTouchable style={[styles.card, padded && styles.padded, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
});
