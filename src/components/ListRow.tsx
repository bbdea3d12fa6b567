import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { OptionalTouchable } from './OptionalTouchable';
import { Picture, type PictureSource } from './Picture';

interface ListRowProps {
  title: string;
  subtitle?: string;
  eyebrow?: string;
  image?: PictureSource;
  imageShape?: 'square' | 'wide';
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** A button outside the pressable area, so that screen readers can reach both. */
  action?: ReactNode;
  chevron?: boolean;
  divider?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  eyebrow,
  image,
  imageShape = 'square',
  icon,
  tone = 'neutral',
  leading,
  value,
  trailing,
  action,
  chevron = false,
  divider = false,
  ...touchableProps
}: ListRowProps): ReactNode {
  return (
    <View style={[styles.row, divider && styles.divider]}>
      <OptionalTouchable style={styles.main} {...touchableProps}>
        {leading}
        {image ? <Picture image={image} fallbackIcon={icon} style={styles[imageShape]} /> : null}
        {!image && icon && <IconTile icon={icon} tone={tone} size={44} />}
        <View style={styles.text}>
          {eyebrow ? (
            <AppText variant="smallStrong" color={tone === 'primary' ? 'primary' : 'secondary'}>
              {eyebrow}
            </AppText>
          ) : null}
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {value ? (
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {trailing}
        {chevron && <ChevronRight size={18} color={colors.secondary} />}
      </OptionalTouchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  square: { width: 44, height: 44, borderRadius: radii.control },
  wide: { width: 88, height: 66, borderRadius: radii.control },
  text: { flex: 1, gap: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
