import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  onBack?: () => void;
  action?: ReactNode;
  /** Replaces the title and fills the space between the buttons. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onBack,
  action,
  children,
}: ScreenHeaderProps): ReactNode {
  const sideStyle = [styles.side, !children && styles.centringSide];
  return (
    <View style={styles.row}>
      <View style={sideStyle}>{leading !== 'none' && <BackButton kind={leading} onPress={onBack} />}</View>
      {children ? <View style={styles.content}>{children}</View> : null}
      {!children && title ? (
        <AppText
          variant="section"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={[styles.title, action ? styles.titleBesideAction : null]}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[sideStyle, styles.trailing]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  side: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  centringSide: { flex: 1 },
  trailing: { justifyContent: 'flex-end' },
  content: { flex: 1 },
  title: { flexShrink: 1 },
  titleBesideAction: { maxWidth: '56%' },
});
