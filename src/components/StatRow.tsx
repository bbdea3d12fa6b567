import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';

interface StatRowProps {
  items: { label: string; value: string; color?: ColorName }[];
  size?: 'medium' | 'large';
  onPrimary?: boolean;
}

export function StatRow({ items, size = 'medium', onPrimary = false }: StatRowProps): ReactNode {
  const hasTwoColumns = useIsTextLarge() && items.length === 4;
  return (
    <View style={styles.row}>
      {items.map(({ label, value, color }) => (
        <View key={label} accessible style={[styles.item, hasTwoColumns && styles.halfWidth]}>
          <AppText
            variant={size === 'large' ? 'hero' : 'statistic'}
            color={onPrimary ? 'onPrimary' : color}
            align="center"
            style={styles.value}
          >
            {value}
          </AppText>
          <AppText variant="caption" color={onPrimary ? 'onPrimaryMuted' : 'secondary'} align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { flexGrow: 1, minWidth: '20%' },
  halfWidth: { flexBasis: '45%' },
  value: { fontVariant: ['tabular-nums'] },
});
