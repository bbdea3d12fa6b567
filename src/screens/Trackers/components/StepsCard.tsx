import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { StatCard } from '@/components/StatCard';
import { WeekBarChart } from '@/components/WeekBarChart';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatNumber } from '@/utils/numbers';

import { useRecentSteps, useStepStatus } from '../hooks/useSteps';

export function StepsCard({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const status = useStepStatus();
  const { days, today } = useRecentSteps(7);
  const hasCount = today.steps > 0 || status === 'healthStore' || status === 'granted';

  function getCaption(): string | undefined {
    if (today.isPartial) return t('trackers.steps.partial');
    if (hasCount || status === 'loading') return undefined;
    return t(status === 'undetermined' ? 'trackers.steps.setUp' : 'trackers.steps.noData');
  }

  return (
    <StatCard
      testID="steps-card"
      label={t('trackers.steps.title')}
      icon={Footprints}
      tone="steps"
      value={hasCount ? formatNumber(today.steps) : '–'}
      caption={getCaption()}
      onPress={() => navigation.navigate('Steps')}
      style={style}
    >
      {days.some(({ steps }) => steps > 0) && (
        <WeekBarChart
          compact
          tone="steps"
          label={t('trackers.lastSevenDays')}
          data={days.map(({ date, steps }) => ({ label: date, value: steps }))}
        />
      )}
    </StatCard>
  );
}
