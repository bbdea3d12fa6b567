import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Celebration } from '@/components/Celebration';
import { spacing } from '@/constants/layout';
import { getRemainingVolume } from '@/utils/trackers/water';
import { fromDisplayVolume } from '@/utils/units';

import { WaterBottle } from './WaterBottle';
import { WaterServings } from './WaterServings';
import { formatWaterTotal } from '../format';
import type { TodayWater } from '../hooks/useWater';

export function WaterSummaryCard({ water }: { water: TodayWater }): ReactNode {
  const { t } = useTranslation();
  const { totalMl, targetMl, isTargetReached, units, addWater } = water;
  const [wasReachedOnMount] = useState(isTargetReached);
  const remainingMl = fromDisplayVolume(getRemainingVolume(totalMl, targetMl, units), units);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <WaterBottle progress={totalMl / targetMl} label={t('trackers.water.title')} />
        <View style={styles.figures}>
          <AppText variant="label">{t('dates.today')}</AppText>
          <AppText variant="display">{formatWaterTotal(totalMl, units)}</AppText>
          <AppText style={styles.target}>
            {t('trackers.water.ofTarget', { target: formatWaterTotal(targetMl, units) })}
          </AppText>
          {isTargetReached ? (
            <Badge tone="success" icon={Check} label={t('trackers.water.targetReached')} />
          ) : (
            <Badge
              tone="water"
              label={t('trackers.water.remaining', { amount: formatWaterTotal(remainingMl, units) })}
            />
          )}
        </View>
      </View>
      <WaterServings units={units} addWater={addWater} />
      {isTargetReached && !wasReachedOnMount && <Celebration />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, paddingLeft: spacing.sm },
  figures: { flex: 1, paddingTop: spacing.xl },
  target: { marginBottom: spacing.sm },
});
