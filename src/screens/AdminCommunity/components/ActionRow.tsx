import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/constants/layout';

export type RowAction = Pick<ComponentProps<typeof Button>, 'label' | 'tone' | 'onPress'>;

/** Small buttons that share a card's width. */
export function ActionRow({ actions }: { actions: RowAction[] }): ReactNode {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} size="small" variant="tonal" style={styles.button} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
