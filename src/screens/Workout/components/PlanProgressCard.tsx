import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/constants/layout';
import { PlanWeekStrip } from '@/screens/Plan/components/PlanWeekStrip';
import { StreakBadge } from '@/screens/Plan/components/StreakBadge';
import type { MemberPlan, MemberPlanDay } from '@/screens/Plan/hooks/usePlan';

interface PlanProgressCardProps {
  plan: MemberPlan;
  finishedDay: MemberPlanDay;
}

export function PlanProgressCard({ plan, finishedDay }: PlanProgressCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="bodyStrong">
          {t('plan.doneCount', { doneCount: plan.doneCount, dayCount: plan.days.length })}
        </AppText>
        <StreakBadge />
      </View>
      <PlanWeekStrip plan={plan} finishedDay={finishedDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
