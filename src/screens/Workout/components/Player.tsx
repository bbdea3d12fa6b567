import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoDetail } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/layout';
import { useSubjectSelector } from '@/hooks/useBehaviorSubject';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSave } from '@/hooks/useSave';
import { usePlan } from '@/screens/Plan/hooks/usePlan';
import { usePlanActions } from '@/screens/Plan/hooks/usePlanActions';
import { formatTimer } from '@/utils/dates';
import { calculateRequiredSeconds, countWatchedSeconds, findFirstUnwatchedSec } from '@/utils/watchedTime';
import { listExercises, locatePosition } from '@/utils/workoutSegments';

import { formatSegmentName } from '../formatSegmentName';
import { CompletionMeter } from './CompletionMeter';
import { ExerciseStatus } from './ExerciseStatus';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { SegmentBar } from './SegmentBar';
import { UpNextCard } from './UpNextCard';
import { VideoStage } from './VideoStage';
import { usePlayerLayout } from '../hooks/usePlayerLayout';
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
  const { tracker, getReadySec, isPaused } = workout;
  // Whole seconds, so that the player does not render on every time update.
  const positionSec = useSubjectSelector(tracker.progress$, (progress) => Math.floor(progress.positionSec));
  const watchedSec = useSubjectSelector(tracker.progress$, (progress) =>
    countWatchedSeconds(progress.watchedSpans),
  );
  const { videoHeight, isCompact } = usePlayerLayout();
  const exit = useWorkoutExit(askToLeave);
  useKeepAwake();

  const exercises = listExercises(video.segments);
  const position = locatePosition(video.segments, video.durationSec, positionSec);
  const segmentName = position.segment ? formatSegmentName(position.segment) : video.title;
  const isGettingReady = getReadySec > 0;
  const requiredSec = calculateRequiredSeconds(video.durationSec);

  function askToLeave(): void {
    workout.pause();
    if (watchedSec === 0) exit({ name: 'Previous' });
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
        <PlayerHeader
          position={position}
          exerciseCount={exercises.length}
          isMuted={workout.isMuted}
          onToggleMute={workout.toggleMute}
          onClose={askToLeave}
        />
      }
    >
      <SegmentBar
        segments={exercises.length > 0 ? exercises : [{ startSec: 0, durationSec: video.durationSec }]}
        positionSec={positionSec}
      />
      <VideoStage
        player={workout.player}
        status={workout.status}
        retry={workout.retry}
        height={videoHeight}
        isPaused={isPaused}
      />
      <View style={styles.body}>
        <ExerciseStatus
          name={isGettingReady ? t('player.getReady') : segmentName}
          tip={isGettingReady ? t('player.safety') : position.segment?.tip}
          timerText={isGettingReady ? String(getReadySec) : formatTimer(position.remainingSec)}
          isResting={isGettingReady || position.segment?.kind === 'rest'}
          isCompact={isCompact}
        />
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
            exercise={
              isGettingReady && position.segment.kind === 'work' ? position.segment : position.nextExercise
            }
            remainingSec={video.durationSec - positionSec}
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
  footer: { gap: 6, paddingHorizontal: spacing.screen },
});
