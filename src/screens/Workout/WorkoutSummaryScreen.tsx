import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Celebration } from '@/components/Celebration';
import { HeroScreen } from '@/components/HeroScreen';
import { SkeletonList } from '@/components/SkeletonList';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { WeekMinutesCard } from '@/screens/Library/components/WeekMinutesCard';
import { usePlan } from '@/screens/Plan/hooks/usePlan';
import { useServices } from '@/services/ServicesContext';
import { workoutRecords } from '@/sync/areas/workouts';
import celebrateImage from '@assets/illustrations/celebrate.webp';

import { PlanProgressCard } from './components/PlanProgressCard';
import { RatingCard } from './components/RatingCard';
import { SummaryStatistics } from './components/SummaryStatistics';

export function WorkoutSummaryScreen({ navigation, route }: ScreenProps<'WorkoutSummary'>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { sessionId } = route.params;
  const workouts = useRecords(workoutRecords).records;
  const workout = workouts.find(({ id }) => id === sessionId);
  const { plan } = usePlan();
  const day = plan?.days.find(({ id }) => id === workout?.planDayId);

  useEffect(() => haptics.play('success'), [haptics]);

  return (
    <View style={styles.screen}>
      <HeroScreen
        image={celebrateImage}
        background="screen"
        footer={
          <>
            <Button label={t('common.done')} onPress={() => navigation.popToTop()} />
            <Button
              variant="ghost"
              size="small"
              label={t('player.summary.share')}
              onPress={() =>
                navigation.navigate('Compose', { attachment: { type: 'workout', refId: sessionId } })
              }
            />
          </>
        }
      >
        {workout ? (
          <>
            <View>
              <AppText variant="hero" role="heading" align="center">
                {day ? t('player.summary.dayDone', { day: day.dayIndex }) : t('player.summary.workoutDone')}
              </AppText>
              <AppText color="secondary" align="center">
                {workout.title}
              </AppText>
            </View>
            <SummaryStatistics workout={workout} recentWorkouts={workouts} />
            <RatingCard workout={workout} recentWorkouts={workouts} />
            {plan && day ? (
              <PlanProgressCard plan={plan} finishedDay={day} />
            ) : (
              <WeekMinutesCard workouts={workouts} />
            )}
          </>
        ) : (
          <SkeletonList count={3} />
        )}
      </HeroScreen>
      <Celebration />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
