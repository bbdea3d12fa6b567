import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Milk from 'lucide-react-native/icons/milk';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/ProgressRing';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { formatVolume, fromDisplayVolume } from '@/utils/units';

import { formatWaterTotal } from '../format';
import type { TodayWater } from '../hooks/useWater';
import { WaterAmountSheet } from '../modals/WaterAmountSheet';

/** In millilitres and in fluid ounces. */
const SERVINGS = [
  { icon: Coffee, metric: 150, imperial: 6 },
  { icon: GlassWater, metric: 250, imperial: 8 },
  { icon: Milk, metric: 500, imperial: 16 },
];

interface ServingButtonProps {
  icon: LucideIcon;
  text: string;
  label: string;
  onPress: () => void;
}

function ServingButton({ icon: Icon, text, label, onPress }: ServingButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.serving}>
      <Icon size={22} color={colors.waterText} />
      <AppText variant="smallStrong" color="waterText">
        {text}
      </AppText>
    </Touchable>
  );
}

export function WaterSummaryCard({ water }: { water: TodayWater }): ReactNode {
  const { t } = useTranslation();
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);
  const { totalMl, targetMl, units, addWater } = water;

  return (
    <Card>
      <View style={styles.summary}>
        <ProgressRing size={184} tone="water" progress={totalMl / targetMl} label={t('trackers.water.title')}>
          <AppText variant="hero" maxFontSizeMultiplier={1.2}>
            {formatWaterTotal(totalMl, units)}
          </AppText>
          <AppText variant="small" maxFontSizeMultiplier={1.2}>
            {t('trackers.water.ofTarget', { target: formatWaterTotal(targetMl, units) })}
          </AppText>
        </ProgressRing>
        <View>
          {totalMl >= targetMl ? (
            <Badge tone="success" label={t('trackers.water.targetReached')} />
          ) : (
            <Badge
              label={t('trackers.water.remaining', { amount: formatWaterTotal(targetMl - totalMl, units) })}
            />
          )}
        </View>
      </View>
      <View style={styles.servings}>
        {SERVINGS.map((serving) => {
          const ml = fromDisplayVolume(serving[units], units);
          const amount = formatVolume(ml, units);
          return (
            <ServingButton
              key={ml}
              icon={serving.icon}
              text={amount}
              label={t('trackers.water.add', { amount })}
              onPress={() => void addWater(ml)}
            />
          );
        })}
        <ServingButton
          icon={Plus}
          text={t('trackers.water.other')}
          label={t('trackers.water.otherAmount')}
          onPress={() => setIsEnteringAmount(true)}
        />
      </View>
      {isEnteringAmount && (
        <WaterAmountSheet units={units} onAdd={addWater} onClose={() => setIsEnteringAmount(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  servings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  serving: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.waterTint,
  },
});
