import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/ProgressRing';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { StreakBadge } from '@/screens/Plan/components/StreakBadge';
import type { MemberPlan, MemberPlanDay } from '@/screens/Plan/hooks/usePlan';

interface DayDoneCardProps {
  plan: MemberPlan;
  day: MemberPlanDay;
}

/** Replaces the featured plan day for the rest of the date on which she finished `day`. */
export function DayDoneCard({ plan, day }: DayDoneCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dayCount = plan.days.length;
  return (
    <Card onPress={() => navigation.navigate('Main', { screen: 'Plan', params: { section: 'days' } })}>
      <View style={styles.row}>
        <ProgressRing
          size={76}
          tone="success"
          progress={plan.doneCount / dayCount}
          label={t('plan.titles.days')}
        >
          <Check size={32} strokeWidth={3} color={colors.success} />
        </ProgressRing>
        <View style={styles.text}>
          <AppText variant="cardTitle">{t('today.plan.doneToday')}</AppText>
          <AppText variant="small">
            {t('today.plan.doneDay', {
              day: day.dayIndex,
              dayCount,
              title: day.video?.title ?? t('plan.rest.title'),
            })}
          </AppText>
          <StreakBadge />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
