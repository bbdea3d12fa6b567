import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';

/** Keeps the longest tab title in one piece beside its actions on a 360 pt screen. */
const MAX_TITLE_SCALE = 1.15;

interface ScreenTitleProps {
  title: string;
  eyebrow?: string;
  action?: ReactNode;
}

export function ScreenTitle({ title, eyebrow, action }: ScreenTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {eyebrow ? (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {eyebrow}
          </AppText>
        ) : null}
        <AppText variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
