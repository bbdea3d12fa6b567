import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { clamp } from '@/utils/numbers';

interface SegmentBarProps {
  segments: { startSec: number; durationSec: number }[];
  positionSec: number;
}

export function SegmentBar({ segments, positionSec }: SegmentBarProps): ReactNode {
  return (
    <View style={styles.bar} aria-hidden>
      {segments.map(({ startSec, durationSec }) => (
        <View key={startSec} style={styles.track}>
          <View
            style={[styles.fill, { width: `${clamp((positionSec - startSec) / durationSec, 0, 1) * 100}%` }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  track: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
});
