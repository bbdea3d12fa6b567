import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

interface PanelGroupProps {
  title: string;
  children: ReactNode;
}

export function PanelGroup({ title, children }: PanelGroupProps): ReactNode {
  return (
    <View>
      <AppText variant="label">{title}</AppText>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
