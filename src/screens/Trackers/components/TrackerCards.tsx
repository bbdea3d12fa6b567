import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { FastingCard } from './FastingCard';
import { ProgressCard } from './ProgressCard';
import { StepsCard } from './StepsCard';
import { StepsDeniedNotice } from './StepsDeniedNotice';
import { WaterCard } from './WaterCard';

/** Each card subscribes to its own records, so that an entry renders one card. */
export function TrackerCards(): ReactNode {
  const hasTwoColumns = !useIsTextLarge();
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
