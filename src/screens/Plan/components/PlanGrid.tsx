import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';

import { getDayStatus } from '../dayStatus';
import { DayTile } from './DayTile';
import { PlanLegend } from './PlanLegend';
import { StreakBadge } from './StreakBadge';
import type { MemberPlan } from '../hooks/usePlan';
import { usePlanActions } from '../hooks/usePlanActions';

export function PlanGrid({ plan }: { plan: MemberPlan }): ReactNode {
  const { t } = useTranslation();
  const { openDay } = usePlanActions();
  const { cycle, days, doneCount, firstPremiumDay } = plan;

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            {cycle > 1 && (
              <AppText variant="label" color="primary">
                {t('plan.cycle', { cycle })}
              </AppText>
            )}
            <AppText variant="cardTitle" role="heading">
              {t(`plan.goals.${plan.goal}`)}
            </AppText>
            <AppText variant="small">
              {t('plan.progress', {
                level: t(`plan.levels.${plan.level}`),
                doneCount,
                dayCount: days.length,
              })}
            </AppText>
          </View>
          <StreakBadge />
        </View>
        <ProgressBar
          tone="success"
          height={6}
          progress={doneCount / days.length}
          label={t('plan.progressLabel')}
        />
      </View>
      <View style={styles.grid}>
        {days.map((day) => (
          <Touchable
            key={day.id}
            aria-label={t('plan.dayLabel', {
              day: day.dayIndex,
              status: t(`plan.status.${getDayStatus(day)}`),
            })}
            onPress={() => openDay(day)}
            style={styles.cell}
          >
            <DayTile day={day} hasLock={day === firstPremiumDay} />
          </Touchable>
        ))}
        <PlanLegend days={days} />
      </View>
      {firstPremiumDay && (
        <Button
          size="small"
          variant="tonal"
          tone="points"
          icon={LockOpen}
          label={t('plan.unlockDays', {
            from: firstPremiumDay.dayIndex,
            count: days.length - firstPremiumDay.dayIndex + 1,
            to: days.length,
          })}
          onPress={() => openDay(firstPremiumDay)}
          style={styles.unlockButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 9, paddingTop: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.sm, paddingHorizontal: 3 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { maxWidth: '100%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Slightly under a seventh, so that rounding cannot wrap the seventh cell.
  cell: { width: `${100 / 7 - 0.001}%`, minHeight: MIN_TOUCH_TARGET, aspectRatio: 1, padding: 3 },
  unlockButton: { marginHorizontal: 3 },
});
