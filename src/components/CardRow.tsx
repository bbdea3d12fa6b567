import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

/** Lays out `children` in columns of equal size, or one under another when the text is large. */
export function CardRow({ children }: { children: ReactNode }): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.cards, !isTextLarge && styles.row]}>
      {Children.map(children, (child) => child && <View style={!isTextLarge && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.card },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
