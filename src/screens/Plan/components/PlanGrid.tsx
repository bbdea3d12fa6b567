import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetPointsQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { DAY_APPEARANCES, DayCell, getDayStatus } from './DayCell';
import type { MemberPlan } from '../hooks/usePlan';
import { usePlanActions } from '../hooks/usePlanActions';

const LEGEND_STATUSES = ['rest', 'recovery', 'skipped', 'premium'] as const;

interface PlanGridProps {
  plan: MemberPlan;
}

export function PlanGrid({ plan }: PlanGridProps): ReactNode {
  const { t } = useTranslation();
  const { openDay } = usePlanActions();
  const streakDays = useGetPointsQuery().data?.streakDays ?? 0;
  const doneCount = plan.days.filter(({ state }) => state === 'done').length;
  const shownStatuses = plan.days.map(getDayStatus);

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
              doneCount,
              dayCount: plan.days.length,
            })}
          </AppText>
        </View>
        {streakDays > 0 && (
          <Badge tone="points" icon={Flame} label={t('plan.streak', { count: streakDays })} />
        )}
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
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
