import GlassWater from 'lucide-react-native/icons/glass-water';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WaterRecord } from '@/api/generated';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useUndoableRemove } from '@/hooks/useUndoableRemove';
import { waterRecords } from '@/sync/areas/trackers';
import { formatTime } from '@/utils/dates';
import { sortLatestFirst } from '@/utils/trackers/sortLatestFirst';
import { formatVolume } from '@/utils/units';

import { DeleteButton } from './components/DeleteButton';
import { ReminderSettings } from './components/ReminderSettings';
import { TargetRow } from './components/TargetRow';
import { TrackerScreen } from './components/TrackerScreen';
import { WaterSummaryCard } from './components/WaterSummaryCard';
import { WaterWeekCard } from './components/WaterWeekCard';
import { formatWaterTotal } from './format';
import { useWater } from './hooks/useWater';

export function WaterScreen(): ReactNode {
  const { t } = useTranslation();
  const water = useWater();
  const removeWater = useUndoableRemove(waterRecords);

  function renderLog(log: WaterRecord): ReactNode {
    const amount = formatVolume(log.ml, water.units);
    const time = formatTime(new Date(log.at));
    return (
      <ListRow
        key={log.id}
        icon={GlassWater}
        tone="water"
        title={amount}
        subtitle={time}
        action={
          <DeleteButton
            name={t('trackers.water.entry', { amount, time })}
            onPress={() => removeWater(log, t('trackers.water.removed', { amount }))}
          />
        }
      />
    );
  }

  return (
    <TrackerScreen title={t('trackers.water.title')} isLoading={water.isLoading}>
      <WaterSummaryCard water={water} />
      <WaterWeekCard />
      <SectionHeader title={t('trackers.water.drinks')} />
      <ListCard>
        {sortLatestFirst(water.logs).map(renderLog)}
        {water.logs.length === 0 && (
          <ListRow
            icon={GlassWater}
            title={t('trackers.water.emptyTitle')}
            subtitle={t('trackers.water.emptyMessage')}
          />
        )}
      </ListCard>
      <ReminderSettings title={t('trackers.water.settings')}>
        <TargetRow question="water" tone="water" value={formatWaterTotal(water.targetMl, water.units)} />
      </ReminderSettings>
    </TrackerScreen>
  );
}
