import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LocalList } from '@/components/LocalList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { WeekSection } from '@/components/WeekSection';
import { useProfile } from '@/hooks/useProfile';
import { formatDistance } from '@/utils/units';
import { sumDistanceM } from '@/utils/walks/totals';
import { groupByWeek } from '@/utils/weeks';

import { NoWalks } from './components/EmptyStates';
import { WalkRow } from './components/WalkRow';
import { WalkTotalsCard } from './components/WalkTotalsCard';
import { useWalks } from './hooks/useWalkRecords';

export function WalkHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { records: walks, isLoading } = useWalks();
  const weeks = useMemo(() => groupByWeek(walks, ({ date }) => date), [walks]);

  return (
    <Screen header={<ScreenHeader title={t('walks.history.title')} />} scroll={false} padded={false}>
      <LocalList
        items={isLoading ? undefined : weeks}
        header={walks.length > 0 && <WalkTotalsCard walks={walks} />}
        empty={<NoWalks />}
        renderItem={({ id, items }) => (
          <WeekSection
            monday={id}
            total={t('walks.history.weekTotal', {
              count: items.length,
              distance: formatDistance(sumDistanceM(items), unitSystem),
            })}
          >
            {items.map((walk) => (
              <WalkRow key={walk.id} walk={walk} />
            ))}
          </WeekSection>
        )}
      />
    </Screen>
  );
}
