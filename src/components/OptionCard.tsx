import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Picture, type PictureSource } from './Picture';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description?: string;
  image?: PictureSource;
  icon?: LucideIcon;
  selected: boolean;
  onPress: () => void;
  /** Replaces the radio indicator. */
  trailing?: ReactNode;
}

export function OptionCard({
  title,
  description,
  image,
  icon,
  selected,
  onPress,
  trailing,
}: OptionCardProps): ReactNode {
  // Beside a picture or an icon, large text would break inside its words.
  const isTextLarge = useIsTextLarge();
  const hasPicture = !isTextLarge && Boolean(image);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selectedCard]}
    >
      <View style={[styles.content, hasPicture && styles.contentWithPicture, isTextLarge && styles.wrapping]}>
        {hasPicture && <Picture image={image} style={styles.picture} />}
        {icon && !isTextLarge && <IconTile icon={icon} size={44} />}
        <View style={[styles.text, isTextLarge && styles.largeText]}>
          <AppText variant="button">{title}</AppText>
          {description ? (
            <AppText variant="small" color={selected ? 'body' : 'secondary'}>
              {description}
            </AppText>
          ) : null}
        </View>
        {trailing ?? (
          <View style={[styles.radio, selected && styles.selectedRadio]}>
            {selected && <Check size={13} strokeWidth={3.5} color={colors.onPrimary} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding offsets the thicker selected border, so that selection does not move the content.
  card: {
    padding: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selectedCard: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  contentWithPicture: { paddingLeft: 7, paddingVertical: 7 },
  picture: { width: '35%', aspectRatio: 4 / 3, borderRadius: radii.control },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  // A wide `trailing` moves under large text.
  wrapping: { flexWrap: 'wrap' },
  largeText: { flexBasis: 220 },
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selectedRadio: { borderColor: colors.primary, backgroundColor: colors.primary },
});
