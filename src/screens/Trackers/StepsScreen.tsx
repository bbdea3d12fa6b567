import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/layout';
import { useServices } from '@/services/ServicesContext';
import { formatNumber } from '@/utils/numbers';

import { StepSourceNotice } from './components/StepSourceNotice';
import { StepsWeek } from './components/StepsWeek';
import { TrackerScreen } from './components/TrackerScreen';
import { useStepStatus, useWeekSteps } from './hooks/useSteps';

export function StepsScreen(): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const status = useStepStatus();
  const { days, today, isLoading } = useWeekSteps();
  const store = t(`trackers.health.${healthStore.name}`);
  const isCounting = status === 'healthStore' || status === 'granted';

  return (
    <TrackerScreen title={t('trackers.steps.title')} isLoading={isLoading}>
      <Card style={styles.summary}>
        <IconTile icon={Footprints} tone="steps" size={56} round />
        <View accessible>
          <AppText variant="display" align="center">
            {isCounting || today.steps > 0 ? formatNumber(today.steps) : '–'}
          </AppText>
          <AppText variant="small" align="center">
            {t('trackers.steps.today')}
          </AppText>
        </View>
        {isCounting && (
          <View>
            <Badge
              tone="steps"
              label={
                status === 'healthStore'
                  ? t('trackers.steps.fromStore', { store })
                  : t('trackers.steps.fromPhone')
              }
            />
          </View>
        )}
      </Card>
      {today.isPartial && <Notice message={t('trackers.steps.partialNotice')} />}
      <StepSourceNotice />
      <StepsWeek days={days} today={today.date} />
    </TrackerScreen>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: spacing.sm } });
