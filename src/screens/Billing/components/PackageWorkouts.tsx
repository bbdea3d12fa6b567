import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { WorkoutRow } from './WorkoutRow';

interface PackageWorkoutsProps {
  videos: VideoSummary[];
  doneVideoIds: ReadonlySet<string>;
  isLocked: boolean;
  onOpen: (videoId: string) => void;
}

/** A package's workouts in order, with her progress through them. */
export function PackageWorkouts({ videos, doneVideoIds, isLocked, onOpen }: PackageWorkoutsProps): ReactNode {
  const { t } = useTranslation();
  const doneCount = videos.filter(({ id }) => doneVideoIds.has(id)).length;
  const progressLabel = t('billing.packages.progress', { doneCount, count: videos.length });

  function renderStatus(video: VideoSummary): ReactNode {
    if (isLocked && video.isLocked) {
      return (
        <View role="img" aria-label={t('billing.packages.locked')}>
          <Lock size={16} color={colors.secondary} />
        </View>
      );
    }
    return (
      doneVideoIds.has(video.id) && (
        <View role="img" aria-label={t('common.done')}>
          <CircleCheck size={22} color={colors.success} />
        </View>
      )
    );
  }

  return (
    <View>
      {!isLocked && doneCount > 0 && (
        <View style={styles.progress}>
          <AppText variant="smallStrong">{progressLabel}</AppText>
          <ProgressBar progress={doneCount / videos.length} label={progressLabel} tone="success" />
        </View>
      )}
      {videos.map((video, index) => (
        <WorkoutRow
          key={video.id}
          video={video}
          imageShape="wide"
          divider={index < videos.length - 1}
          trailing={renderStatus(video)}
          onPress={() => onOpen(video.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: spacing.sm },
});
