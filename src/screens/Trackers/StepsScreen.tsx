import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { ScreenProps } from '@/navigation/types';
import { calculateDailyAverage } from '@/utils/statistics';

import { StepsChartCard } from './components/StepsChartCard';
import { StepsDeniedNotice } from './components/StepsDeniedNotice';
import { StepSources } from './components/StepSources';
import { StepsTodayCard } from './components/StepsTodayCard';
import { TrackerScreen } from './components/TrackerScreen';
import { useRecentSteps } from './hooks/useSteps';

const DAY_COUNT = 30;

export function StepsScreen({ navigation }: ScreenProps<'Steps'>): ReactNode {
  const { t } = useTranslation();
  const { days, today, isLoading } = useRecentSteps(DAY_COUNT);
  const usualSteps = calculateDailyAverage(
    days.map(({ date, steps }) => ({ date, value: steps })),
    today.date,
  );

  return (
    <TrackerScreen title={t('trackers.steps.title')} isLoading={isLoading}>
      <StepsTodayCard today={today} usualSteps={usualSteps} />
      <StepsDeniedNotice />
      <StepSources />
      {days.some(({ steps }) => steps > 0) && (
        <>
          <StepsChartCard days={days} today={today.date} />
          <ListCard>
            <ListRow
              icon={Route}
              tone="steps"
              title={t('trackers.steps.walkTitle')}
              subtitle={t('trackers.steps.walkMessage')}
              chevron
              onPress={() => navigation.popTo('Main', { screen: 'Walk' })}
            />
          </ListCard>
        </>
      )}
    </TrackerScreen>
  );
}
