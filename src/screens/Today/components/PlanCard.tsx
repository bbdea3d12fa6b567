import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryError } from '@/components/QueryError';
import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { FinishedPlanCard } from '@/screens/Plan/components/FinishedPlanCard';
import { PlanWeekStrip } from '@/screens/Plan/components/PlanWeekStrip';
import { UpcomingDayRow } from '@/screens/Plan/components/UpcomingDayRow';
import { type MemberPlanDay, usePlan } from '@/screens/Plan/hooks/usePlan';
import { usePlanActions } from '@/screens/Plan/hooks/usePlanActions';
import restImage from '@assets/illustrations/rest.webp';

import { DoneCard } from './DoneCard';
import { FeaturedActivityCard } from './FeaturedActivityCard';
import { FeaturedWorkoutCard } from './FeaturedWorkoutCard';
import { FreeWorkoutCard } from './FreeWorkoutCard';
import { InterruptedWorkoutNotice } from './InterruptedWorkoutNotice';

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openDay, finishRestDay } = usePlanActions();
  const { plan, error, refetch } = usePlan();
  if (!plan)
    return error ? (
      <QueryError error={error} onRetry={refetch} />
    ) : (
      <Skeleton height={280} radius={radii.featured} />
    );

  const { currentDay: day, dayDoneToday } = plan;
  const formatPosition = ({ dayIndex }: MemberPlanDay): string =>
    t('today.plan.position', { day: dayIndex, dayCount: plan.days.length });
  if (!day) return <FinishedPlanCard plan={plan} />;
  if (dayDoneToday) {
    return (
      <>
        <InterruptedWorkoutNotice />
        <DoneCard
          eyebrow={formatPosition(dayDoneToday)}
          activityName={dayDoneToday.video?.title ?? t('plan.rest.title')}
          onPress={() => navigation.navigate('Main', { screen: 'Plan', params: { section: 'days' } })}
        >
          <PlanWeekStrip plan={plan} finishedDay={dayDoneToday} />
        </DoneCard>
        <UpcomingDayRow day={day} />
      </>
    );
  }
  if (day.needsPremium) {
    return (
      <>
        <FreeWorkoutCard />
        <UpcomingDayRow day={day} />
      </>
    );
  }
  if (day.video)
    return <FeaturedWorkoutCard video={day.video} label={formatPosition(day)} planDayId={day.id} />;
  return (
    <>
      <InterruptedWorkoutNotice />
      <FeaturedActivityCard
        image={restImage}
        eyebrow={formatPosition(day)}
        title={t('plan.rest.title')}
        action={{ icon: Check, label: t('today.plan.finishRest'), onPress: () => void finishRestDay(day) }}
        onOpenDetails={() => openDay(day)}
      />
    </>
  );
}
