import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { ListCard } from './ListCard';

interface SettingGroupProps {
  children: ReactNode;
  title?: string;
  footer?: string;
}

export function SettingGroup({ children, title, footer }: SettingGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {title ? (
        <AppText variant="label" role="heading" style={styles.text}>
          {title}
        </AppText>
      ) : null}
      <ListCard>{children}</ListCard>
      {footer ? (
        <AppText variant="caption" style={styles.text}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
