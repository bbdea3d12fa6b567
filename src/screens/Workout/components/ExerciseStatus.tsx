import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE, typography } from '@/constants/typography';

interface ExerciseStatusProps {
  name: string;
  tip: string | null | undefined;
  timerText: string;
  /** Colours the timer during the countdown and a rest. */
  isResting: boolean;
  /** Puts the timer beside the name, which leaves a short phone room for a full-width video. */
  isCompact: boolean;
}

/** The current exercise and its timer. Its text is capped, because she cannot scroll during a workout. */
export function ExerciseStatus({
  name,
  tip,
  timerText,
  isResting,
  isCompact,
}: ExerciseStatusProps): ReactNode {
  const align = isCompact ? 'left' : 'center';
  return (
    <View style={isCompact && styles.row}>
      <View style={isCompact && styles.rowText}>
        <AppText
          variant={isCompact ? 'cardTitle' : 'hero'}
          role="heading"
          align={align}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {name}
        </AppText>
        <AppText
          variant={isCompact ? 'small' : 'body'}
          color="secondary"
          align={align}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={!isCompact && styles.tip}
        >
          {tip}
        </AppText>
      </View>
      <AppText
        variant="timer"
        role="timer"
        align="center"
        color={isResting ? 'primary' : 'title'}
        maxFontSizeMultiplier={1}
        style={isCompact ? styles.compactTimer : styles.largeTimer}
      >
        {timerText}
      </AppText>
    </View>
  );
}

// The minimum heights keep the timer and the buttons in position from one exercise to the next.
const styles = StyleSheet.create({
  row: { minHeight: 88, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1 },
  tip: { minHeight: 2 * typography.body.lineHeight, marginTop: spacing.xs, paddingHorizontal: spacing.xl },
  compactTimer: { fontSize: 54 },
  largeTimer: { fontSize: 88, lineHeight: 100 },
});
