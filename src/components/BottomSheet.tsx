import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';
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
}

export function BottomSheet({ visible, title, onClose, children, footer, scroll = true }: BottomSheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const contentStyle = [styles.content, { paddingBottom: footer ? spacing.sm : bottom + spacing.lg }];

  return (
    <Overlay visible={visible} label={title} onClose={onClose} bottomInset={bottom}>
      <View style={styles.spacer} />
      <SlideIn offset={320} style={styles.sheet}>
        <View style={styles.header}>
          <AppText variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} variant="muted" size={32} onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fixedContent, contentStyle]}>{children}</View>
        )}
        {footer ? <ScreenFooter bottomInset={bottom}>{footer}</ScreenFooter> : null}
      </SlideIn>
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
});
