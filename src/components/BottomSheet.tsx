import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { DiscardCard } from './DiscardDialog';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScreenFooter } from './ScreenFooter';
import { SlideIn } from './SlideIn';

/** Clears the tallest status bar. The top inset is unusable here, because a banner may have zeroed it. */
const TOP_CLEARANCE = 64;

interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` contains its own list. */
  scroll?: boolean;
  /** Makes the close button, the scrim and Android back ask before they call `onClose`. */
  isDirty?: boolean;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  children,
  footer,
  scroll = true,
  isDirty = false,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const contentStyle = [styles.content, { paddingBottom: footer ? spacing.sm : bottom + spacing.lg }];
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard && !visible) setIsConfirmingDiscard(false);
  const keepEditing = () => setIsConfirmingDiscard(false);

  function requestClose() {
    if (!isDirty) return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={isConfirmingDiscard ? keepEditing : requestClose}
      bottomInset={bottom}
    >
      <View style={styles.spacer} />
      <SlideIn offset={320} aria-hidden={isConfirmingDiscard} style={styles.sheet}>
        <View style={styles.header}>
          <AppText
            variant="cardTitle"
            role="heading"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} variant="muted" size={32} onPress={requestClose} />
        </View>
        {scroll ? (
          <FormScrollView contentContainerStyle={contentStyle}>{children}</FormScrollView>
        ) : (
          <View style={[styles.fixedContent, contentStyle]}>{children}</View>
        )}
        {footer ? <ScreenFooter bottomInset={bottom}>{footer}</ScreenFooter> : null}
      </SlideIn>
      {isConfirmingDiscard && (
        <View style={[StyleSheet.absoluteFill, styles.discardScrim]}>
          <DiscardCard onDiscard={onClose} onKeepEditing={keepEditing} />
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1, minHeight: TOP_CLEARANCE, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.screen,
    paddingRight: 10,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  fixedContent: { flexShrink: 1 },
  discardScrim: { backgroundColor: colors.scrim },
});
