import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { WeightRecord } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FeaturedCard } from '@/components/FeaturedCard';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { useProfile } from '@/hooks/useProfile';
import { getDisplayWeightChange } from '@/utils/trackers/weight';
import { formatWeight } from '@/utils/units';

import { formatDisplayWeight } from '../format';

const TRACK_HEIGHT = 10;

interface WeightTargetCardProps {
  /** Latest first. */
  entries: WeightRecord[];
  onLogWeight: () => void;
}

/** Her current weight, and how far she has come from her heaviest entry toward her target. */
export function WeightTargetCard({ entries, onLogWeight }: WeightTargetCardProps): ReactNode {
  const { t } = useTranslation();
  const { weightKg, targetWeightKg, unitSystem: units, isPregnantOrBreastfeeding } = useProfile();
  const currentKg = entries[0]?.weightKg ?? weightKg;
  const startKg = Math.max(currentKg, ...entries.map((entry) => entry.weightKg));
  const excess = getDisplayWeightChange(targetWeightKg, currentKg, units);
  const { fraction } = useAnimatedProgress(
    excess > 0 ? (startKg - currentKg) / (startKg - targetWeightKg) : 1,
  );
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));

  function getTitle(): string {
    if (isPregnantOrBreastfeeding) return t('trackers.weight.targetPaused');
    if (excess === 0) return t('trackers.weight.atTarget');
    const weight = formatDisplayWeight(Math.abs(excess), units);
    return t(`trackers.weight.${excess > 0 ? 'toTarget' : 'underTarget'}`, { weight });
  }

  return (
    <FeaturedCard title={getTitle()}>
      <View style={styles.row}>
        <AppText variant="display" color="onPrimary" style={styles.weight}>
          {formatWeight(currentKg, units)}
        </AppText>
        <Button
          label={t('trackers.weight.log')}
          icon={Plus}
          variant="onPrimary"
          size="small"
          onPress={onLogWeight}
        />
      </View>
      {!isPregnantOrBreastfeeding && excess >= 0 && (
        <View style={styles.progress}>
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
          <View style={styles.row}>
            <AppText variant="caption" color="onPrimaryMuted">
              {t('trackers.weight.from', { weight: formatWeight(startKg, units) })}
            </AppText>
            <AppText variant="caption" color="onPrimaryMuted">
              {t('trackers.weight.targetLine', { weight: formatWeight(targetWeightKg, units) })}
            </AppText>
          </View>
        </View>
      )}
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  weight: { fontSize: 34 },
  progress: { gap: 6 },
  track: { borderRadius: radii.full, backgroundColor: colors.onPrimaryOverlay },
  fill: {
    minWidth: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
});
