import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { useToday } from '@/hooks/useClock';
import type { ScreenProps } from '@/navigation/types';

import { ActivityCard } from './components/ActivityCard';
import { TrackerScreen } from './components/TrackerScreen';
import { WeightRow } from './components/WeightRow';
import { WeightTrendCard } from './components/WeightTrendCard';
import { useWeights } from './hooks/useWeights';
import { WeightSheet } from './modals/WeightSheet';

const SHOWN_ENTRY_COUNT = 5;

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { records: entries, isLoading } = useWeights();
  const [isLoggingWeight, setIsLoggingWeight] = useState(false);
  // A post shows the change in her weight, which takes two entries.
  const shareableEntry = entries.length > 1 ? entries[0] : undefined;

  return (
    <TrackerScreen
      title={t('trackers.progress.title')}
      isLoading={isLoading}
      footer={
        <Button label={t('trackers.weight.log')} icon={Plus} onPress={() => setIsLoggingWeight(true)} />
      }
    >
      <WeightTrendCard entries={entries} today={today} />
      {shareableEntry && (
        <Button
          label={t('trackers.weight.share')}
          icon={Share2}
          variant="secondary"
          onPress={() =>
            navigation.navigate('Compose', { attachment: { type: 'weight', refId: shareableEntry.id } })
          }
        />
      )}
      <ActivityCard />
      {entries.length > 0 && (
        <>
          <SectionHeader
            title={t('trackers.weight.history')}
            actionLabel={entries.length > SHOWN_ENTRY_COUNT ? t('common.seeAll') : undefined}
            onAction={() => navigation.navigate('WeightHistory')}
          />
          <ListCard>
            {entries.slice(0, SHOWN_ENTRY_COUNT).map((entry) => (
              <WeightRow key={entry.id} entry={entry} entries={entries} today={today} />
            ))}
          </ListCard>
        </>
      )}
      {isLoggingWeight && <WeightSheet onClose={() => setIsLoggingWeight(false)} />}
    </TrackerScreen>
  );
}
