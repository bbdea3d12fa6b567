import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Goal } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import coreImage from '@assets/illustrations/goal-core.webp';
import fatBurnImage from '@assets/illustrations/goal-fat-burn.webp';
import fullBodyImage from '@assets/illustrations/goal-full-body.webp';
import mobilityImage from '@assets/illustrations/goal-mobility.webp';

const GOALS = [
  { goal: 'fat_burn', image: fatBurnImage },
  { goal: 'core', image: coreImage },
  { goal: 'full_body', image: fullBodyImage },
  { goal: 'mobility', image: mobilityImage },
] as const;

interface GoalPickerProps {
  value: Goal;
  onChange: (goal: Goal) => void;
}

export function GoalPicker({ value, onChange }: GoalPickerProps): ReactNode {
  const { t } = useTranslation();
  const flexBasis = useIsTextLarge() ? '100%' : '40%';
  return (
    <View role="radiogroup" aria-label={t('plan.adjust.goal')} style={styles.grid}>
      {GOALS.map(({ goal, image }) => (
        <Touchable
          key={goal}
          role="radio"
          aria-checked={goal === value}
          onPress={() => onChange(goal)}
          style={[styles.option, { flexBasis }, goal === value && styles.selected]}
        >
          <Picture image={image} style={styles.picture} />
          <AppText variant="bodyStrong" color={goal === value ? 'primary' : 'title'} style={styles.label}>
            {t(`plan.goals.${goal}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.cardBorder,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  picture: { width: 68, height: 54, borderRadius: radii.control },
  label: { flex: 1 },
});
