import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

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
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.row, isTextLarge && styles.wrapping, divider && styles.divider]}>
      <OptionalTouchable style={[styles.main, isTextLarge && styles.largeTextMain]} {...touchableProps}>
        {leading}
        {image ? (
          <Picture image={image} fallbackIcon={icon} style={styles[isTextLarge ? 'square' : imageShape]} />
        ) : null}
        {!image && !isTextLarge && icon && <IconTile icon={icon} tone={tone} size={44} />}
        <View style={[styles.content, isTextLarge && styles.wrapping]}>
          <View style={[styles.text, isTextLarge && styles.largeText]}>
            {eyebrow ? (
              <AppText variant="smallStrong" color={tone === 'primary' ? 'primary' : 'secondary'}>
                {eyebrow}
              </AppText>
            ) : null}
            <AppText variant="bodyStrong">{title}</AppText>
            {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          </View>
          {value ? (
            <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.value}>
              {value}
            </AppText>
          ) : null}
          {trailing}
        </View>
        {chevron && <ChevronRight size={18} color={colors.secondary} />}
      </OptionalTouchable>
      {action ? <View style={isTextLarge && styles.largeTextAction}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  square: { width: 44, height: 44, borderRadius: radii.control },
  wide: { width: 88, height: 66, borderRadius: radii.control },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
  // Large text keeps a width that fits a long word. A value or an action that needs it moves to the next line.
  wrapping: { flexWrap: 'wrap' },
  largeTextMain: { flexBasis: 210 },
  largeTextAction: { paddingVertical: spacing.sm },
  largeText: { flexBasis: 180 },
  value: { fontVariant: ['tabular-nums'] },
});
