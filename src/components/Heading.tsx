import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';

interface HeadingProps {
  title: string;
  subtitle?: string;
  align?: 'center';
}

/** The large title and explanation that open a question or a hero panel. */
export function Heading({ title, subtitle, align }: HeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText variant="hero" role="heading" align={align}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText color="secondary" align={align}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
