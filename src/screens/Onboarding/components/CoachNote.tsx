import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import portraitImage from '@assets/illustrations/coach-portrait.webp';

/** The reason for a question, in the coach's speech bubble. Large text gets the full width instead. */
export function CoachNote({ message }: { message: string }): ReactNode {
  if (useIsTextLarge()) return <AppText variant="small">{message}</AppText>;
  return (
    <View style={styles.row}>
      <Picture image={portraitImage} style={styles.portrait} />
      <View style={styles.bubble}>
        <AppText>{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginBottom: spacing.xs },
  portrait: { width: 56, height: 56, borderRadius: radii.full },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.featured,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.primaryTintStrong,
  },
});
