import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FeaturedCard } from '@/components/FeaturedCard';
import { QueryError } from '@/components/QueryError';
import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/constants/layout';
import { FinishedPlanCard } from '@/screens/Plan/components/FinishedPlanCard';
import { UpcomingDayRow } from '@/screens/Plan/components/UpcomingDayRow';
import { type MemberPlanDay, usePlan } from '@/screens/Plan/hooks/usePlan';
import { usePlanActions } from '@/screens/Plan/hooks/usePlanActions';
import { useSavedProgress } from '@/screens/Workout/hooks/useSavedProgress';
import { toWholeMinutes } from '@/utils/dates';
import restImage from '@assets/illustrations/rest.webp';

import { DayDoneCard } from './DayDoneCard';
import { FreeWorkoutRow } from './FreeWorkoutRow';
import { InterruptedWorkoutNotice } from './InterruptedWorkoutNotice';

function DayButton({ day }: { day: MemberPlanDay }): ReactNode {
  const { t } = useTranslation();
  const { openDay, finishRestDay } = usePlanActions();
  const isStarted = useSavedProgress().some(({ videoId }) => videoId === day.video?.id);
  if (day.needsPremium)
    return (
      <Button variant="onPrimary" icon={Lock} label={t('today.plan.unlock')} onPress={() => openDay(day)} />
    );
  if (!day.video)
    return (
      <Button
        variant="onPrimary"
        icon={Check}
        label={t('common.done')}
        onPress={() => void finishRestDay(day)}
      />
    );
  return (
    <Button
      variant="onPrimary"
      icon={Play}
      label={t(isStarted ? 'player.resume' : 'today.plan.start')}
      onPress={() => openDay(day)}
    />
  );
}

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const { plan, error, refetch } = usePlan();
  if (!plan)
    return error ? (
      <QueryError error={error} onRetry={refetch} />
    ) : (
      <Skeleton height={280} radius={radii.featured} />
    );
  const day = plan.currentDay;
  if (!day) return <FinishedPlanCard />;
  if (plan.dayDoneToday)
    return (
      <>
        <InterruptedWorkoutNotice />
        <DayDoneCard plan={plan} day={plan.dayDoneToday} />
        <UpcomingDayRow day={day} />
        {day.needsPremium && <FreeWorkoutRow />}
      </>
    );

  const { video } = day;
  const position = { day: day.dayIndex, dayCount: plan.days.length };
  return (
    <>
      <InterruptedWorkoutNotice excludedVideoId={video?.id} />
      <FeaturedCard
        image={video ? { uri: video.thumbUrl } : restImage}
        eyebrow={
          video
            ? t('today.plan.workoutDay', { ...position, minutes: toWholeMinutes(video.durationSec) })
            : t('today.plan.restDay', position)
        }
        title={video?.title ?? t('plan.rest.title')}
        action={<DayButton day={day} />}
      />
      {day.needsPremium && <FreeWorkoutRow />}
    </>
  );
}
