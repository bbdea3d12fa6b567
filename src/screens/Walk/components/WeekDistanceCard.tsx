import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatCard } from '@/components/StatCard';
import { WeekBarChart } from '@/components/WeekBarChart';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import type { WalkListItem } from '@/sync/areas/walks';
import { formatLocalDate, getTrailingRange, listLocalDates } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { formatDistance, toDisplayDistance } from '@/utils/units';
import { sumDistanceM } from '@/utils/walks/totals';

export function WeekDistanceCard({ walks }: { walks: WalkListItem[] }): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const dates = listLocalDates(getTrailingRange(useToday(), 7));
  const weekWalks = walks.filter((walk) => dates.includes(walk.date));
  const bars = dates.map((date) => ({
    label: formatLocalDate(date, 'EEE'),
    value: toDisplayDistance(sumDistanceM(weekWalks.filter((walk) => walk.date === date)), unitSystem),
  }));

  return (
    <StatCard
      label={t('walks.overview.week')}
      icon={Footprints}
      tone="steps"
      value={formatDistance(sumDistanceM(weekWalks), unitSystem)}
      caption={t('walks.overview.weekCaption', { count: weekWalks.length })}
    >
      {weekWalks.length > 0 && (
        <WeekBarChart
          data={bars}
          label={t('walks.overview.weekChart')}
          tone="steps"
          height={104}
          formatValue={(value) => formatNumber(value, 1)}
        />
      )}
    </StatCard>
  );
}
