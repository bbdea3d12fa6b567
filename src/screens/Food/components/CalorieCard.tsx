import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/ProgressRing';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/constants/layout';
import { useToday } from '@/hooks/useClock';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { mealPhotos } from '@/sync/mealPhotos';
import { formatNumber } from '@/utils/numbers';

import { MacroBars } from './MacroBars';
import { useDayTotals } from '../hooks/useDayTotals';

const RING_SIZE = 120;

/** Today's calories and macros. It opens the diary. */
export function CalorieCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isTextLarge = useIsTextLarge();
  const totals = useDayTotals(useToday());
  const [photos] = useStoredValue(mealPhotos);
  if (totals.isLoading) return <Skeleton height={RING_SIZE + 2 * spacing.lg} />;

  const eaten = formatNumber(totals.eaten.kcal);
  const target = formatNumber(totals.targets.kcalTarget);
  return (
    <Card testID="calorie-card" onPress={() => navigation.navigate('Main', { screen: 'Food' })}>
      <View style={[styles.summary, !isTextLarge && styles.row]}>
        <ProgressRing
          size={RING_SIZE}
          progress={totals.eaten.kcal / totals.targets.kcalTarget}
          label={t('food.nutrients.calories')}
        >
          <AppText variant="statistic" maxFontSizeMultiplier={1.3}>
            {eaten}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.1}>
            {t('food.summary.ofTarget', { target })}
          </AppText>
        </ProgressRing>
        <View style={isTextLarge ? styles.stackedMacros : styles.macros}>
          <MacroBars totals={totals} direction="column" />
        </View>
      </View>
      {photos.length > 0 && (
        <Badge icon={Camera} tone="primary" label={t('food.photo.toReview', { count: photos.length })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.lg },
  row: { flexDirection: 'row' },
  stackedMacros: { alignSelf: 'stretch' },
  macros: { flex: 1 },
});
