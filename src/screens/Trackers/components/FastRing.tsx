import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import { formatTime, formatTimer } from '@/utils/dates';
import { FAST_TARGET_HOURS } from '@/utils/trackers/fasting';

import { formatDuration } from '../format';
import type { CurrentFast } from '../hooks/useFasts';

const RING_SIZE = 228;

export function FastRing({ fast: { active, eatingWindowEnd, now } }: { fast: CurrentFast }): ReactNode {
  const { t } = useTranslation();

  function getText(): [headline: string, caption: string] {
    if (active) {
      const remainingSec = Math.ceil((+active.targetAt - +now) / 60_000) * 60;
      return [
        formatTimer(active.elapsedSec),
        t('trackers.fasting.toGo', { duration: formatDuration(remainingSec) }),
      ];
    }
    if (eatingWindowEnd) {
      return [
        t('trackers.fasting.done'),
        t('trackers.fasting.windowOpen', { time: formatTime(eatingWindowEnd) }),
      ];
    }
    return [t('trackers.fasting.hours', { count: FAST_TARGET_HOURS }), t('trackers.fasting.readyMessage')];
  }

  const [headline, caption] = getText();
  return (
    <View style={styles.frame}>
      <ProgressRing
        size={RING_SIZE}
        tone="fasting"
        progress={active?.progress ?? (eatingWindowEnd ? 1 : 0)}
        label={t('trackers.fasting.plan')}
      >
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {t('trackers.fasting.plan')}
        </AppText>
        <AppText testID="fast-headline" variant="display" maxFontSizeMultiplier={1} style={styles.headline}>
          {headline}
        </AppText>
        <AppText variant="small" align="center" maxFontSizeMultiplier={1.2} style={styles.caption}>
          {caption}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingTop: 8 },
  headline: { fontSize: 36, fontVariant: ['tabular-nums'] },
  caption: { maxWidth: RING_SIZE * 0.68 },
});
