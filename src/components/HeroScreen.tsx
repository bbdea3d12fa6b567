import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';

import { BackButton } from './BackButton';
import { FormScrollView } from './FormScrollView';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { Picture, type PictureSource } from './Picture';
import { ScreenFooter } from './ScreenFooter';

interface HeroScreenProps {
  children: ReactNode;
  image?: PictureSource;
  /** Replaces `image` with custom content. */
  hero?: ReactNode;
  /** The picture's share of the window height. */
  heightRatio?: number;
  leading?: 'back' | 'close' | 'none';
  action?: ReactNode;
  footer?: ReactNode;
  background?: 'screen' | 'card';
  testID?: string;
}

export function HeroScreen({
  children,
  image,
  hero,
  heightRatio = 0.38,
  leading = 'none',
  action,
  footer,
  background = 'card',
  testID,
}: HeroScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const backgroundColor = colors[background];
  const paddingBottom = (footer ? 0 : insets.bottom) + spacing.lg;
  const [isPastHero, setIsPastHero] = useState(false);
  const hasButtons = leading !== 'none' || Boolean(action);
  const barHeight = insets.top + (hasButtons ? MIN_TOUCH_TARGET + 2 * spacing.md : 0);
  const heroScrollRange = height * heightRatio - radii.sheet - barHeight;

  return (
    <KeyboardAvoidingContainer bottomInset={insets.bottom} style={{ backgroundColor }} testID={testID}>
      <FormScrollView
        bounces={false}
        onScroll={({ nativeEvent }) => setIsPastHero(nativeEvent.contentOffset.y > heroScrollRange)}
        contentContainerStyle={styles.content}
      >
        <View style={{ height: height * heightRatio }}>
          {hero ?? <Picture image={image} style={styles.picture} />}
        </View>
        <View style={[styles.panel, { backgroundColor, paddingBottom }]}>{children}</View>
      </FormScrollView>
      {footer ? <ScreenFooter bottomInset={insets.bottom}>{footer}</ScreenFooter> : null}
      {isPastHero && <View style={[styles.bar, { height: barHeight, backgroundColor }]} />}
      <View style={[styles.leading, { top: insets.top + spacing.md }]}>
        {leading !== 'none' && <BackButton kind={leading} floating />}
      </View>
      <View style={[styles.action, { top: insets.top + spacing.md }]}>{action}</View>
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  picture: { flex: 1 },
  panel: {
    flexGrow: 1,
    gap: spacing.card,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  // Keeps the content from scrolling under the status bar and the floating buttons.
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  leading: { position: 'absolute', left: spacing.screen },
  action: { position: 'absolute', right: spacing.screen, flexDirection: 'row', gap: spacing.sm },
});
