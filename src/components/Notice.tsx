import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  info: { palette: tones.primary, icon: Info },
  warning: { palette: tones.warning, icon: TriangleAlert },
  error: { palette: tones.destructive, icon: CircleAlert },
  success: { palette: tones.success, icon: CircleCheck },
};

interface NoticeProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  title?: string;
  icon?: LucideIcon;
  actionLabel?: string;
  onAction?: () => void;
  testID?: string;
}

export function Notice({
  message,
  variant = 'info',
  title,
  icon: Icon = VARIANTS[variant].icon,
  actionLabel,
  onAction,
  testID,
}: NoticeProps): ReactNode {
  const { tint, text: color } = VARIANTS[variant].palette;
  const isTextLarge = useIsTextLarge();
  useAnnouncement(variant === 'error' ? message : null);

  return (
    <View
      role={variant === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
      testID={testID}
    >
      {!isTextLarge && (
        <View style={styles.icon}>
          <Icon size={18} color={color} />
        </View>
      )}
      <View style={styles.text}>
        {title ? (
          <AppText variant="bodyStrong" style={{ color }}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small" style={{ color }}>
          {message}
        </AppText>
        {actionLabel && onAction ? (
          <Touchable onPress={onAction} style={styles.action}>
            <AppText variant="bodyStrong" style={[styles.actionLabel, { color }]}>
              {actionLabel}
            </AppText>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.card },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
