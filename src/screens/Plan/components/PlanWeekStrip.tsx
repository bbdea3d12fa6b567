import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { DayTile } from './DayTile';
import type { MemberPlan, MemberPlanDay } from '../hooks/usePlan';

const WEEK_LENGTH = 7;
const SCALE_IN_DELAY_MS = 350;

interface PlanWeekStripProps {
  plan: MemberPlan;
  /** Its week is shown, and its tile scales in. */
  finishedDay: MemberPlanDay;
}

export function PlanWeekStrip({ plan, finishedDay }: PlanWeekStripProps): ReactNode {
  const { t } = useTranslation();
  const { days, doneCount, firstPremiumDay } = plan;
  const weekStartIndex = Math.floor((finishedDay.dayIndex - 1) / WEEK_LENGTH) * WEEK_LENGTH;
  const startIndex = Math.min(weekStartIndex, days.length - WEEK_LENGTH);
  const scale = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(
    () => scale.set(withDelay(SCALE_IN_DELAY_MS, withSpring(1, { duration: 500, dampingRatio: 0.5 }))),
    [scale],
  );
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('plan.doneCount', { doneCount, dayCount: days.length })}
      style={styles.row}
    >
      {days.slice(startIndex, startIndex + WEEK_LENGTH).map((day) => (
        <Animated.View key={day.id} style={[styles.cell, day.id === finishedDay.id && scaleStyle]}>
          <DayTile day={day} hasLock={day === firstPremiumDay} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1, aspectRatio: 1 },
});
