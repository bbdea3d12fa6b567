import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/layout';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSave } from '@/hooks/useSave';
import { usePlan } from '@/screens/Plan/hooks/usePlan';
import { usePlanActions } from '@/screens/Plan/hooks/usePlanActions';
import { formatTimer } from '@/utils/dates';
import { calculateRequiredSeconds, countWatchedSeconds, findFirstUnwatchedSec } from '@/utils/watchedTime';
import { listExercises, locatePosition } from '@/utils/workoutSegments';

import { formatSegmentName } from '../formatSegmentName';
import { CompletionMeter } from './CompletionMeter';
import { PlayerControls } from './PlayerControls';
import { SegmentBar } from './SegmentBar';
import { UpNextCard } from './UpNextCard';
import { VideoStage } from './VideoStage';
import { useWorkoutExit } from '../hooks/useWorkoutExit';
import { useWorkoutPlayer } from '../hooks/useWorkoutPlayer';
import { LeaveWorkoutSheet } from '../modals/LeaveWorkoutSheet';

interface PlayerProps {
  video: VideoDetail;
  uri: string;
  planDayId: string | undefined;
}

export function Player({ video, uri, planDayId }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const { skipDay } = usePlanActions();
  const skippableDay = usePlan().plan?.days.find(
    ({ id, state }) => id === planDayId && state === 'available',
  );
  const [isLeaving, setIsLeaving] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const workout = useWorkoutPlayer({ video, uri, planDayId, onEnd: handleEnd });
  const { tracker, progress, getReadySec, isPaused, isMuted } = workout;
  const exit = useWorkoutExit(askToLeave);
  useKeepAwake();

  const exercises = listExercises(video.segments);
  const position = locatePosition(video.segments, video.durationSec, progress.positionSec);
  const segmentName = position.segment ? formatSegmentName(position.segment) : video.title;
  const watchedSec = countWatchedSeconds(progress.watchedSpans);
  const requiredSec = calculateRequiredSeconds(video.durationSec);

  function askToLeave(): void {
    workout.pause();
    if (watchedSec === 0) exit({ name: 'Main' });
    else setIsLeaving(true);
  }

  function handleEnd(): void {
    workout.pause();
    setIsAtEnd(true);
    if (tracker.progress.isCompleted) return void endWorkout();
    workout.seek(findFirstUnwatchedSec(tracker.progress.watchedSpans));
    setIsLeaving(true);
  }

  function closeSheet(): void {
    setIsLeaving(false);
    setIsAtEnd(false);
  }

  async function endWorkout(): Promise<void> {
    closeSheet();
    const { isCompleted, sessionId } = tracker.progress;
    if (!(await save(tracker.finish()))) return;
    if (!isCompleted && skippableDay) await skipDay(skippableDay);
    exit(isCompleted ? { name: 'WorkoutSummary', sessionId } : { name: 'Main' });
  }

  async function continueLater(): Promise<void> {
    closeSheet();
    if (await save(tracker.save())) exit({ name: 'Main' });
  }

  return (
    <Screen
      background="card"
      padded={false}
      header={
        <ScreenHeader
          leading="close"
          onBack={askToLeave}
          title={
            exercises.length > 0
              ? t('player.exerciseCount', { number: position.exerciseNumber, count: exercises.length })
              : undefined
          }
          action={
            <IconButton
              icon={isMuted ? VolumeX : Volume2}
              label={t(isMuted ? 'player.unmute' : 'player.mute')}
              onPress={workout.toggleMute}
            />
          }
        />
      }
    >
      <SegmentBar
        segments={exercises.length > 0 ? exercises : [{ startSec: 0, durationSec: video.durationSec }]}
        positionSec={progress.positionSec}
      />
      <VideoStage player={workout.player} status={workout.status} retry={workout.retry} />
      <View style={styles.body}>
        <View>
          <AppText variant="title" role="heading" align="center">
            {getReadySec > 0 ? t('player.getReady') : segmentName}
          </AppText>
          <AppText align="center" color="secondary" style={styles.tip}>
            {getReadySec > 0 ? segmentName : position.segment?.tip}
          </AppText>
          <AppText
            variant="timer"
            role="timer"
            align="center"
            color={getReadySec > 0 || position.segment?.kind === 'rest' ? 'primary' : 'title'}
            maxFontSizeMultiplier={1.2}
          >
            {getReadySec > 0 ? getReadySec : formatTimer(position.remainingSec)}
          </AppText>
        </View>
        <PlayerControls
          isPaused={isPaused}
          onTogglePause={isPaused ? workout.play : workout.pause}
          onBack={() => workout.seek(position.backSec)}
          onForward={() =>
            position.forwardSec < video.durationSec ? workout.seek(position.forwardSec) : handleEnd()
          }
        />
      </View>
      <View style={styles.footer}>
        <CompletionMeter watchedSec={watchedSec} requiredSec={requiredSec} />
        {position.segment && (
          <UpNextCard
            exercise={position.nextExercise}
            remainingSec={video.durationSec - progress.positionSec}
          />
        )}
      </View>
      <LeaveWorkoutSheet
        visible={isLeaving}
        missingSec={requiredSec - watchedSec}
        isAtEnd={isAtEnd}
        canSkipDay={skippableDay !== undefined}
        onKeepGoing={() => {
          closeSheet();
          workout.play();
        }}
        onContinueLater={() => void continueLater()}
        onEnd={() => void endWorkout()}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  // Two lines are reserved, so that the timer and the buttons stay in place from one exercise to the next.
  tip: { minHeight: 44, paddingHorizontal: spacing.sm },
  footer: { gap: 6, paddingHorizontal: spacing.screen },
});
