import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, shadows } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';

interface NewPostsPillProps {
  count: number;
  onPress: () => void;
}

/** Floats over the list, so that its arrival moves nothing. */
export function NewPostsPill({ count, onPress }: NewPostsPillProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.layer}>
      {count > 0 && (
        <Touchable onPress={onPress} style={styles.pill}>
          <ArrowUp size={16} strokeWidth={2.5} color={colors.onPrimary} />
          <AppText variant="bodyStrong" color="onPrimary">
            {t('community.feed.newPosts', { count })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    bottom: spacing.lg,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
});
