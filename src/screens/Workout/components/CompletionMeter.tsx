import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { formatTimer } from '@/utils/dates';

interface CompletionMeterProps {
  watchedSec: number;
  requiredSec: number;
}

/** Shows her progress towards the 80% at which a workout counts. */
export function CompletionMeter({ watchedSec, requiredSec }: CompletionMeterProps): ReactNode {
  const { t } = useTranslation();
  const isComplete = watchedSec >= requiredSec;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          height={4}
          tone="success"
          progress={watchedSec / requiredSec}
          label={t('player.completionLabel')}
        />
      </View>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        color={isComplete ? 'successText' : 'secondary'}
        style={styles.text}
      >
        {isComplete
          ? t('player.counts')
          : t('player.countsIn', { time: formatTimer(requiredSec - watchedSec) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
  text: { fontVariant: ['tabular-nums'] },
});
