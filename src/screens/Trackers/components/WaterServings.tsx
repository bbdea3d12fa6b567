import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Milk from 'lucide-react-native/icons/milk';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { formatVolume, fromDisplayVolume } from '@/utils/units';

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
  const minWidth = useIsTextLarge() ? '45%' : '22%';
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.serving, { minWidth }]}>
      <Icon size={22} color={colors.waterText} />
      <AppText variant="smallStrong" color="waterText">
        {text}
      </AppText>
    </Touchable>
  );
}

export function WaterServings({ units, addWater }: Pick<TodayWater, 'units' | 'addWater'>): ReactNode {
  const { t } = useTranslation();
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);

  return (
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
      {isEnteringAmount && (
        <WaterAmountSheet units={units} onAdd={addWater} onClose={() => setIsEnteringAmount(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  servings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  serving: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.waterTint,
  },
});
