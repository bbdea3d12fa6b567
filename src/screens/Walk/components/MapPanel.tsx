import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

/** The white panel under a map. It scrolls when large text would leave too little of the map. */
export function MapPanel({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // It does not overlap the map, whose provider's attribution must stay visible.
  panel: {
    maxHeight: '55%',
    borderTopWidth: 1,
    borderTopColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: spacing.screen },
});
