import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  actionLabel?: string;
  actionIcon?: LucideIcon;
  onAction?: () => void;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  actionLabel,
  actionIcon,
  onAction,
}: EmptyStateProps): ReactNode {
  return (
    <Card padded={false} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} round />
      <AppText variant="section" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" align="center">
          {message}
        </AppText>
      ) : null}
      {actionLabel && onAction ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
