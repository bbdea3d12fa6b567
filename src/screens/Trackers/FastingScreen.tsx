import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { useToday } from '@/hooks/useClock';
import type { ScreenProps } from '@/navigation/types';

import { FastRow } from './components/FastRow';
import { FastTimerCard } from './components/FastTimerCard';
import { FastWeekCard } from './components/FastWeekCard';
import { NoFasts } from './components/NoFasts';
import { TrackerScreen } from './components/TrackerScreen';
import { useFasts, useIsFastingOffered } from './hooks/useFasts';

const SHOWN_FAST_COUNT = 5;

export function FastingScreen({ navigation }: ScreenProps<'Fasting'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isOffered = useIsFastingOffered();
  const { records: fasts, isLoading } = useFasts();
  const pastFasts = fasts.filter(({ state }) => state !== 'active');

  return (
    <TrackerScreen title={t('trackers.fasting.title')} isLoading={isLoading}>
      <FastTimerCard />
      {pastFasts.length === 0 && isOffered && <NoFasts />}
      {pastFasts.length > 0 && (
        <>
          <FastWeekCard fasts={fasts} today={today} />
          <SectionHeader
            title={t('trackers.fasting.history')}
            actionLabel={pastFasts.length > SHOWN_FAST_COUNT ? t('common.seeAll') : undefined}
            onAction={() => navigation.navigate('FastHistory')}
          />
          <ListCard>
            {pastFasts.slice(0, SHOWN_FAST_COUNT).map((fast) => (
              <FastRow key={fast.id} fast={fast} today={today} />
            ))}
          </ListCard>
        </>
      )}
    </TrackerScreen>
  );
}
