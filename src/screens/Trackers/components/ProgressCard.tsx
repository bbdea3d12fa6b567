import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard } from '@/components/StatCard';
import { TrendChart } from '@/components/TrendChart';
import { colors } from '@/constants/colors';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { workoutRecords } from '@/sync/areas/workouts';
import { parseLocalDate } from '@/utils/dates';
import { listDailyWeights } from '@/utils/trackers/weight';
import { getCalendarWeek, sumWorkouts } from '@/utils/trackers/workoutWeeks';
import { formatWeight } from '@/utils/units';

import { useCurrentWeightKg, useRecentWeights } from '../hooks/useWeights';

export function ProgressCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { unitSystem } = useProfile();
  const weightKg = useCurrentWeightKg();
  const dailyWeights = listDailyWeights(useRecentWeights().records);
  const week = getCalendarWeek(useToday());
  const { workouts } = sumWorkouts(useRecords(workoutRecords, week).records, week);

  return (
    <StatCard
      testID="progress-card"
      label={t('trackers.progress.title')}
      icon={ChartLine}
      value={formatWeight(weightKg, unitSystem)}
      caption={t('trackers.progress.weekWorkouts', { count: workouts })}
      trailing={
        dailyWeights.length > 1 ? (
          <View style={styles.chart}>
            <TrendChart
              compact
              height={48}
              label={t('trackers.weight.title')}
              data={dailyWeights.map((entry) => ({ x: +parseLocalDate(entry.date), y: entry.weightKg }))}
            />
          </View>
        ) : (
          <ChevronRight size={18} color={colors.secondary} />
        )
      }
      onPress={() => navigation.navigate('Progress')}
    />
  );
}

const styles = StyleSheet.create({ chart: { width: '50%' } });
