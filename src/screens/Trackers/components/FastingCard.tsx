import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import { StatCard } from '@/components/StatCard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatTime } from '@/utils/dates';
import { FAST_TARGET_HOURS } from '@/utils/trackers/fasting';

import { formatHoursAndMinutes } from '../format';
import { useCurrentFast } from '../hooks/useFasts';

const TICK_INTERVAL_MS = 10_000;

export function FastingCard({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { active, eatingWindowEnd, isOffered, isLoading } = useCurrentFast(TICK_INTERVAL_MS);
  if (!isOffered && !active) return null;

  function getSummary(): { value: string; caption?: string } {
    if (isLoading) return { value: '–' };
    if (active) {
      const caption = t('trackers.fasting.ends', { time: formatTime(active.targetAt) });
      return { value: formatHoursAndMinutes(active.elapsedSec), caption };
    }
    if (eatingWindowEnd) {
      const caption = t('trackers.fasting.eatUntil', { time: formatTime(eatingWindowEnd) });
      return { value: t('trackers.fasting.done'), caption };
    }
    return { value: t('trackers.fasting.ready'), caption: t('trackers.fasting.tapToStart') };
  }

  return (
    <StatCard
      testID="fasting-card"
      label={t('trackers.fasting.title')}
      icon={Timer}
      tone="fasting"
      {...getSummary()}
      trailing={
        <ProgressRing
          size={52}
          strokeWidth={6}
          tone="fasting"
          progress={active?.progress ?? (eatingWindowEnd ? 1 : 0)}
          label={t('trackers.fasting.plan')}
        >
          <AppText variant="smallStrong" maxFontSizeMultiplier={1}>
            {t('trackers.fasting.hours', { count: FAST_TARGET_HOURS })}
          </AppText>
        </ProgressRing>
      }
      onPress={() => navigation.navigate('Fasting')}
      style={style}
    />
  );
}
