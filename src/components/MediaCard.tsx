import Heart from 'lucide-react-native/icons/heart';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';
import { Card } from './Card';
import { Picture, type PictureSource } from './Picture';
import { Touchable } from './Touchable';

interface MediaCardProps {
  image: PictureSource;
  title: string;
  caption?: string;
  locked?: boolean;
  favourite?: boolean;
  onToggleFavourite?: () => void;
  badge?: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function MediaCard({
  image,
  title,
  caption,
  locked = false,
  favourite = false,
  onToggleFavourite,
  badge,
  onPress,
  style,
  testID,
}: MediaCardProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <Card padded={false} style={style} testID={testID}>
      <Touchable onPress={onPress}>
        <Picture image={image} fallbackIcon={ImageIcon} style={styles.picture} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={isTextLarge ? undefined : 2}>
            {title}
          </AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
        </View>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
        {locked && (
          <View role="img" aria-label={t('common.premium')} style={styles.corner}>
            <View style={[styles.circle, styles.lock]}>
              <Lock size={14} color={colors.onPrimary} />
            </View>
          </View>
        )}
      </Touchable>
      {!locked && onToggleFavourite && (
        <Touchable
          role="checkbox"
          aria-checked={favourite}
          aria-label={t('common.favourite', { title })}
          onPress={onToggleFavourite}
          style={styles.corner}
        >
          <View style={styles.circle}>
            <Heart
              size={16}
              color={favourite ? colors.proteinText : colors.body}
              fill={favourite ? colors.proteinText : 'none'}
            />
          </View>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3 },
  text: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  lock: { backgroundColor: colors.imageOverlay },
});
