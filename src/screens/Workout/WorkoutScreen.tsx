import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { HeroScreen } from '@/components/HeroScreen';
import { StatRow } from '@/components/StatRow';
import { spacing } from '@/constants/layout';
import type { ScreenProps } from '@/navigation/types';
import { VideoActions } from '@/screens/Library/components/VideoActions';
import { usePlan } from '@/screens/Plan/hooks/usePlan';
import { usePlanActions } from '@/screens/Plan/hooks/usePlanActions';
import { toWholeMinutes } from '@/utils/dates';
import { listExercises } from '@/utils/workoutSegments';

import { ExerciseList } from './components/ExerciseList';
import { StartActions } from './components/StartActions';
import { useHeroHeightRatio, WorkoutHero } from './components/WorkoutHero';
import { WorkoutPlaceholder } from './components/WorkoutPlaceholder';
import { useWorkoutVideo } from './hooks/useWorkoutVideo';

export function WorkoutScreen({ navigation, route }: ScreenProps<'Workout'>): ReactNode {
  const { t } = useTranslation();
  const { videoId, planDayId } = route.params;
  const { video, uri, isDownloaded, error, refetch } = useWorkoutVideo(videoId);
  const day = usePlan().plan?.days.find(({ id }) => id === planDayId);
  const { skipDay } = usePlanActions();
  const [isSkipping, setIsSkipping] = useState(false);
  const heroHeightRatio = useHeroHeightRatio();
  if (!video) return <WorkoutPlaceholder error={error} onRetry={refetch} />;

  const exercises = listExercises(video.segments);
  const moveCount = new Set(exercises.map(({ name }) => name)).size;
  const category = t(`plan.categories.${video.category}`);

  async function confirmSkip(): Promise<void> {
    setIsSkipping(false);
    if (day && (await skipDay(day))) navigation.goBack();
  }

  return (
    <HeroScreen
      hero={<WorkoutHero imageUri={video.thumbUrl} />}
      heightRatio={heroHeightRatio}
      leading="back"
      action={<VideoActions video={video} canDownload={uri !== null} />}
      footer={
        <StartActions videoId={videoId} day={day} isLocked={uri === null} isDownloaded={isDownloaded} />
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
      <View style={styles.badges}>
        {day?.state === 'done' && <Badge tone="success" label={t('common.done')} />}
        <Badge label={t(`plan.levels.${video.level}`)} />
        {video.lowImpact && <Badge tone="fat" label={t('plan.adjust.lowImpact')} />}
        {video.premium && <Badge tone="points" label={t('common.premium')} />}
      </View>
      {video.description ? <AppText>{video.description}</AppText> : null}
      <Card>
        <StatRow
          items={[
            { label: t('player.minutes'), value: String(toWholeMinutes(video.durationSec)) },
            { label: t('player.kcal'), value: String(video.kcalEstimate) },
            ...(moveCount > 0 ? [{ label: t('player.moves'), value: String(moveCount) }] : []),
          ]}
        />
      </Card>
      {day?.state === 'available' && !day.needsPremium && (
        <Button
          size="small"
          variant="ghost"
          icon={SkipForward}
          label={t('plan.skipDay')}
          onPress={() => setIsSkipping(true)}
        />
      )}
      <ExerciseList exercises={exercises} />
      <AppText variant="caption">{t('player.safety')}</AppText>
      <ConfirmDialog
        visible={isSkipping}
        title={t('plan.skipTitle', { day: day?.dayIndex })}
        message={t('plan.skipMessage')}
        confirmLabel={t('common.skip')}
        onConfirm={() => void confirmSkip()}
        onCancel={() => setIsSkipping(false)}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
