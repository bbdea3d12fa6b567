import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import type { Tone } from '@/constants/colors';
import { formatTime, formatTimer } from '@/utils/dates';
import { EATING_WINDOW_HOURS, FAST_TARGET_HOURS } from '@/utils/trackers/fasting';

import { formatDuration } from '../format';
import type { CurrentFast } from '../hooks/useFasts';

const RING_SIZE = 236;

interface RingContent {
  tone: Tone;
  progress: number;
  label: string;
  headline: string;
  caption: string;
}

/** Counts up during a fast, and down during the eating window that follows it. */
export function FastRing({ fast: { active, eatingWindowEnd, now } }: { fast: CurrentFast }): ReactNode {
  const { t } = useTranslation();

  function getContent(): RingContent {
    if (eatingWindowEnd) {
      const remainingSec = differenceInSeconds(eatingWindowEnd, now);
      return {
        tone: 'success',
        progress: remainingSec / (EATING_WINDOW_HOURS * 3600),
        label: t('trackers.fasting.eatingWindow'),
        headline: formatTimer(remainingSec),
        caption: t('trackers.fasting.windowOpen', { time: formatTime(eatingWindowEnd) }),
      };
    }
    const plan = { tone: 'fasting', label: t('trackers.fasting.plan') } as const;
    if (!active) {
      const headline = t('trackers.fasting.hours', { count: FAST_TARGET_HOURS });
      return { ...plan, progress: 0, headline, caption: t('trackers.fasting.readyMessage') };
    }
    const remainingMin = differenceInMinutes(active.targetAt, now, { roundingMethod: 'ceil' });
    return {
      ...plan,
      progress: active.progress,
      headline: formatTimer(active.elapsedSec),
      caption: t('trackers.fasting.toGo', { duration: formatDuration(remainingMin * 60) }),
    };
  }

  const { tone, progress, label, headline, caption } = getContent();
  return (
    <View style={styles.frame}>
      <ProgressRing size={RING_SIZE} tone={tone} progress={progress} label={label}>
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {label}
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
  frame: { alignItems: 'center' },
  headline: { fontSize: 36 },
  caption: { maxWidth: RING_SIZE * 0.68 },
});
