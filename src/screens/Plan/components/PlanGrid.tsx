import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { DAY_APPEARANCES, DayCell, getDayStatus } from './DayCell';
import { StreakBadge } from './StreakBadge';
import type { MemberPlan } from '../hooks/usePlan';
import { usePlanActions } from '../hooks/usePlanActions';

const LEGEND_STATUSES = ['rest', 'recovery', 'skipped'] as const;

interface PlanGridProps {
  plan: MemberPlan;
}

export function PlanGrid({ plan }: PlanGridProps): ReactNode {
  const { t } = useTranslation();
  const { openDay } = usePlanActions();
  const shownStatuses = plan.days.map(getDayStatus);
  const firstPremiumDay = plan.days.find((day) => getDayStatus(day) === 'premium');

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.header}>
        <View>
          <AppText variant="cardTitle" role="heading">
            {t(`plan.goals.${plan.goal}`)}
          </AppText>
          <AppText variant="small">
            {t('plan.progress', {
              level: t(`plan.levels.${plan.level}`),
              doneCount: plan.doneCount,
              dayCount: plan.days.length,
            })}
          </AppText>
        </View>
        <StreakBadge />
      </View>
      <View style={styles.grid}>
        {plan.days.map((day) => (
          <DayCell key={day.id} day={day} onPress={() => openDay(day)} />
        ))}
      </View>
      <View style={styles.legend} aria-hidden>
        {LEGEND_STATUSES.filter((status) => shownStatuses.includes(status)).map((status) => {
          const { icon: Icon, foreground } = DAY_APPEARANCES[status];
          return (
            <View key={status} style={styles.legendItem}>
              <Icon size={13} color={colors[foreground]} />
              <AppText variant="caption">{t(`plan.legend.${status}`)}</AppText>
            </View>
          );
        })}
      </View>
      {firstPremiumDay && (
        <Button
          size="small"
          variant="tonal"
          tone="points"
          icon={LockOpen}
          label={t('plan.unlockDays', { dayCount: plan.days.length })}
          onPress={() => openDay(firstPremiumDay)}
          style={styles.unlockButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 9, paddingVertical: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: 5,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, paddingHorizontal: 5 },
  unlockButton: { marginHorizontal: 3 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
