import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { StatRow } from '@/components/StatRow';
import { spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { formatTimer } from '@/utils/dates';
import { calculateSlopePercent } from '@/utils/geo/trackStatistics';
import { formatFixed, formatNumber } from '@/utils/numbers';
import { formatDistance, getUnitLabels, toDisplayDistance } from '@/utils/units';
import { type ActiveWalk, calculateDurationSec } from '@/utils/walks/activeWalk';
import { estimateSteps } from '@/utils/walks/estimates';

function formatSlope(slopePercent: number | null): string {
  if (slopePercent === null) return '–';
  const rounded = Math.round(slopePercent);
  if (rounded === 0) return '0%';
  return `${rounded > 0 ? '+' : '−'}${Math.abs(rounded)}%`;
}

export function LiveStatistics({ walk, nowMs }: { walk: ActiveWalk; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { unitSystem, heightCm } = useProfile();
  const { statistics, progress, session } = walk;
  const { distanceM } = statistics;

  return (
    <>
      <StatRow
        size="large"
        items={[
          {
            label: getUnitLabels(unitSystem).distance,
            value: formatFixed(toDisplayDistance(distanceM, unitSystem), 2),
          },
          { label: t('walks.stats.time'), value: formatTimer(calculateDurationSec(session, nowMs)) },
          { label: t('walks.stats.slope'), value: formatSlope(calculateSlopePercent(statistics)) },
        ]}
      />
      <View style={styles.progress}>
        {progress && (
          <ProgressBar
            progress={distanceM / Math.max(distanceM + progress.remainingM, 1)}
            label={t('walks.live.progress')}
            height={6}
          />
        )}
        <View style={[styles.captions, !progress && styles.centredCaptions]}>
          <AppText variant="caption">
            {t('walks.live.steps', { steps: formatNumber(estimateSteps(distanceM, heightCm)) })}
          </AppText>
          {progress && (
            <AppText variant="caption">
              {t('walks.live.remaining', { distance: formatDistance(progress.remainingM, unitSystem) })}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  centredCaptions: { justifyContent: 'center' },
});
