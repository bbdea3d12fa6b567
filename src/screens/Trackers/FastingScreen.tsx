import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { useToday } from '@/hooks/useClock';
import type { ScreenProps } from '@/navigation/types';

import { FastRow, NoFasts } from './components/FastRow';
import { FastTimerCard } from './components/FastTimerCard';
import { TrackerScreen } from './components/TrackerScreen';
import { useFastHistory, useIsFastingOffered } from './hooks/useFasts';

const SHOWN_FAST_COUNT = 7;

export function FastingScreen({ navigation }: ScreenProps<'Fasting'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isOffered = useIsFastingOffered();
  const { records: fasts, isLoading } = useFastHistory();

  return (
    <TrackerScreen title={t('trackers.fasting.title')} isLoading={isLoading}>
      <FastTimerCard />
      {fasts.length === 0 && isOffered && <NoFasts />}
      {fasts.length > 0 && (
        <>
          <SectionHeader
            title={t('trackers.fasting.history')}
            actionLabel={fasts.length > SHOWN_FAST_COUNT ? t('common.seeAll') : undefined}
            onAction={() => navigation.navigate('FastHistory')}
          />
          <ListCard>
            {fasts.slice(0, SHOWN_FAST_COUNT).map((fast) => (
              <FastRow key={fast.id} fast={fast} today={today} />
            ))}
          </ListCard>
        </>
      )}
    </TrackerScreen>
  );
}
