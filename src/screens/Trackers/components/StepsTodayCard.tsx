import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { spacing } from '@/constants/layout';
import { useServices } from '@/services/ServicesContext';
import { formatNumber } from '@/utils/numbers';
import type { DaySteps } from '@/utils/trackers/steps';

import { StepsTrail } from './StepsTrail';
import { useStepStatus } from '../hooks/useSteps';

interface StepsTodayCardProps {
  today: DaySteps;
  /** Her daily average, or null before her first full day. */
  usualSteps: number | null;
}

export function StepsTodayCard({ today: { steps, isPartial }, usualSteps }: StepsTodayCardProps): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const status = useStepStatus();
  const isCounting = status === 'healthStore' || status === 'granted';
  const store = t(`trackers.health.${healthStore.name}`);

  function getCaption(): string {
    if (isPartial) return t('trackers.steps.partialNotice');
    if (usualSteps === null) return t('trackers.steps.noUsualDay');
    const key = steps < usualSteps ? 'usualDay' : 'pastUsualDay';
    return t(`trackers.steps.${key}`, { steps: formatNumber(usualSteps) });
  }

  return (
    <Card padded={false}>
      {isCounting || steps > 0 || status === 'loading' ? (
        <View style={styles.text}>
          <View style={styles.labels}>
            <AppText variant="label">{t('trackers.steps.today')}</AppText>
            {status === 'healthStore' && (
              <Badge tone="steps" label={t('trackers.steps.fromStore', { store })} />
            )}
            {status === 'granted' && <Badge tone="steps" label={t('trackers.steps.fromPhone')} />}
          </View>
          <AppText variant="display">{formatNumber(steps)}</AppText>
          <AppText variant="small">{getCaption()}</AppText>
        </View>
      ) : (
        <View style={styles.text}>
          <AppText variant="title" role="heading">
            {t('trackers.steps.setUpTitle')}
          </AppText>
          <AppText variant="small">{t('trackers.steps.setUpMessage')}</AppText>
        </View>
      )}
      <StepsTrail progress={usualSteps ? steps / usualSteps : 0} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
