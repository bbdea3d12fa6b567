import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { HeroScreen } from '@/components/HeroScreen';
import { Notice } from '@/components/Notice';
import { SkeletonList } from '@/components/SkeletonList';
import { spacing } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import { VideoActions } from '@/screens/Library/components/VideoActions';
import { usePlan } from '@/screens/Plan/hooks/usePlan';

import { ExerciseList } from './components/ExerciseList';
import { RestartNotice } from './components/RestartNotice';
import { StartActions } from './components/StartActions';
import { WorkoutFacts } from './components/WorkoutFacts';
import { useHeroHeightRatio, WorkoutHero } from './components/WorkoutHero';
import { WorkoutPlaceholder } from './components/WorkoutPlaceholder';
import { useWorkoutVideo } from './hooks/useWorkoutVideo';

export function WorkoutScreen({ route }: ScreenProps<'Workout'>): ReactNode {
  const { t } = useTranslation();
  const { videoId, planDayId } = route.params;
  const { video: detail, uri, isDownloaded, error, refetch } = useWorkoutVideo(videoId);
  const day = usePlan().plan?.days.find(({ id }) => id === planDayId);
  const isOnline = useIsOnline();
  const heroHeightRatio = useHeroHeightRatio();
  // The plan's summary shows at once, and lets her skip the day offline.
  const video = detail ?? (day?.video?.id === videoId ? day.video : undefined);
  if (!video) return <WorkoutPlaceholder error={error} onRetry={refetch} />;

  const isLocked = detail ? uri === null : video.isLocked;
  const isOpen = !isLocked && !day?.needsPremium && day?.state !== 'locked';
  const needsConnection = !isOnline && !isDownloaded;
  const category = t(`plan.categories.${video.category}`);

  return (
    <HeroScreen
      hero={<WorkoutHero imageUri={video.thumbUrl} />}
      heightRatio={heroHeightRatio}
      leading="back"
      action={<VideoActions video={video} canDownload={!isLocked} />}
      footer={
        <StartActions videoId={videoId} day={day} isLocked={isLocked} needsConnection={needsConnection} />
      }
    >
      <View>
        <AppText variant="label" color="primary">
          {day ? t('player.dayCategory', { day: day.dayIndex, category }) : category}
        </AppText>
        <AppText variant="title" role="heading">
          {video.title}
        </AppText>
      </View>
      <WorkoutFacts video={video} />
      {isOpen && needsConnection && (
        <Notice variant="warning" icon={CloudOff} message={t('player.notSaved')} />
      )}
      {isOpen && !needsConnection && <RestartNotice videoId={videoId} planDayId={planDayId} />}
      {detail?.description ? <AppText>{detail.description}</AppText> : null}
      <View style={styles.badges}>
        {day?.state === 'done' && <Badge tone="success" icon={Check} label={t('common.done')} />}
        {day?.state === 'skipped' && <Badge label={t('plan.legend.skipped')} />}
        <Badge label={t('player.focus', { focus: t(`plan.focuses.${video.focus}`) })} />
        {video.lowImpact && <Badge tone="fat" label={t('plan.adjust.lowImpact')} />}
        {video.premium && <Badge tone="points" label={t('common.premium')} />}
      </View>
      {detail && <ExerciseList segments={detail.segments} />}
      {!detail && !error && <SkeletonList count={3} />}
      {!detail && Boolean(error) && isOnline && (
        <Notice
          variant="warning"
          message={t('player.movesFailed')}
          actionLabel={t('common.retry')}
          onAction={refetch}
        />
      )}
      <AppText variant="caption">{t('player.safety')}</AppText>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.xs },
});
