import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { FastingCard } from './FastingCard';
import { ProgressCard } from './ProgressCard';
import { StepsCard } from './StepsCard';
import { StepsDeniedNotice } from './StepsDeniedNotice';
import { WaterCard } from './WaterCard';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Each card subscribes to its own records, so that an entry renders one card. */
export function TrackerCards(): ReactNode {
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const cardStyle = hasTwoColumns && styles.column;
  return (
    <>
      <WaterCard />
      <View style={[styles.pair, hasTwoColumns && styles.row]}>
        <StepsCard style={cardStyle} />
        <FastingCard style={cardStyle} />
      </View>
      <StepsDeniedNotice />
      <ProgressCard />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.card },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
