import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateDailyAverage } from '@/utils/statistics';

import { StepsChartCard } from './components/StepsChartCard';
import { StepsDeniedNotice } from './components/StepsDeniedNotice';
import { StepSources } from './components/StepSources';
import { StepsTodayCard } from './components/StepsTodayCard';
import { TrackerScreen } from './components/TrackerScreen';
import { useRecentSteps } from './hooks/useSteps';

const DAY_COUNT = 30;

export function StepsScreen(): ReactNode {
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
      {days.some(({ steps }) => steps > 0) && <StepsChartCard days={days} today={today.date} />}
    </TrackerScreen>
  );
}
