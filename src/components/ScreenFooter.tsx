import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

interface ScreenFooterProps {
  children: ReactNode;
  bottomInset: number;
}

export function ScreenFooter({ children, bottomInset }: ScreenFooterProps): ReactNode {
  return <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
