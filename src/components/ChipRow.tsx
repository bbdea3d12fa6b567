import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling to the screen's edges. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap = false }: ChipRowProps): ReactNode {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
