import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A card that separates its children with dividers. */
export function ListCard({ children, style, testID }: ListCardProps): ReactNode {
  return (
    <Card padded={false} style={[styles.card, style]} testID={testID}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
});
