import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import type { ScreenProps } from '@/navigation/types';
import { listCalendarWeeks } from '@/utils/trackers/workoutWeeks';
import { formatWeight } from '@/utils/units';

import { StreakCalendarCard } from './components/StreakCalendarCard';
import { TargetRow } from './components/TargetRow';
import { TrackerScreen } from './components/TrackerScreen';
import { WeightRow } from './components/WeightRow';
import { WeightTargetCard } from './components/WeightTargetCard';
import { WeightTrendCard } from './components/WeightTrendCard';
import { WorkoutWeeksCard } from './components/WorkoutWeeksCard';
import { useWeights } from './hooks/useWeights';
import { WeightSheet } from './modals/WeightSheet';

const WEEK_COUNT = 6;
const SHOWN_ENTRY_COUNT = 3;

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { targetWeightKg, unitSystem } = useProfile();
  const { records: entries, isLoading } = useWeights();
  const [isLoggingWeight, setIsLoggingWeight] = useState(false);
  const weeks = listCalendarWeeks(today, WEEK_COUNT);
  const [latestEntry, previousEntry] = entries;

  // A post shows the change in her weight, which takes two entries.
  const shareButton = latestEntry && previousEntry && (
    <IconButton
      icon={Share2}
      label={t('trackers.weight.share')}
      onPress={() =>
        navigation.navigate('Compose', { attachment: { type: 'weight', refId: latestEntry.id } })
      }
    />
  );

  return (
    <TrackerScreen title={t('trackers.progress.title')} isLoading={isLoading} action={shareButton}>
      <WeightTargetCard entries={entries} onLogWeight={() => setIsLoggingWeight(true)} />
      <WeightTrendCard entries={entries} today={today} />
      <StreakCalendarCard weeks={weeks} today={today} />
      <WorkoutWeeksCard weeks={weeks} today={today} />
      {latestEntry && (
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
      <ListCard>
        <TargetRow question="targetWeight" tone="success" value={formatWeight(targetWeightKg, unitSystem)} />
      </ListCard>
      {isLoggingWeight && <WeightSheet onClose={() => setIsLoggingWeight(false)} />}
    </TrackerScreen>
  );
}
