import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { api, type VideoDetail } from '@/api/generated';
import { useBehaviorSubject } from '@/hooks/useBehaviorSubject';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';
import type { StoredValue } from '@/store/StoredValues';
import type { WorkoutProgress } from '@/store/workoutProgress';
import { findCue } from '@/utils/workoutSegments';

import { WorkoutTracker } from '../WorkoutTracker';
import { useCountdown } from './useCountdown';
import { type Playback, usePlayback } from './usePlayback';

const GET_READY_SEC = 5;
const mutePreference: StoredValue<boolean> = { name: 'isWorkoutMuted', defaultValue: false };

interface WorkoutPlayerOptions {
  video: VideoDetail;
  planDayId: string | undefined;
  uri: string;
  onEnd: () => void;
}

export interface WorkoutPlayer extends Playback {
  tracker: WorkoutTracker;
  progress: WorkoutProgress;
  /** Seconds until the video starts; 0 once it has. */
  getReadySec: number;
  isPaused: boolean;
  isMuted: boolean;
  pause: () => void;
  play: () => void;
  toggleMute: () => void;
}

export function useWorkoutPlayer({ video, planDayId, uri, onEnd }: WorkoutPlayerOptions): WorkoutPlayer {
  const member = useMember();
  const { speech, crashReporter } = member.services;
  const [tracker] = useState(() => new WorkoutTracker(member, video, planDayId));
  const progress = useBehaviorSubject(tracker.progress$);
  const [isMuted, saveIsMuted] = useStoredValue(mutePreference);
  const [isPaused, setIsPaused] = useState(false);
  const getReadySec = useCountdown(GET_READY_SEC, !isPaused);

  function pause(): void {
    setIsPaused(true);
    speech.stop();
    tracker.save().catch(crashReporter.reportError);
  }

  const playback = usePlayback({
    uri,
    shouldPlay: getReadySec === 0 && !isPaused,
    isMuted,
    getPositionSec: () => tracker.progress.positionSec,
    async fetchFreshUri() {
      const request = api.endpoints.getVideo.initiate(
        { videoId: video.id },
        { forceRefetch: true, subscribe: false },
      );
      const { streamUrl } = await member.store.dispatch(request).unwrap();
      if (!streamUrl) throw new Error(`videoId=${video.id} has no streamUrl for this member`);
      return streamUrl;
    },
    onTimeUpdate(positionSec, playbackRate) {
      const playedSpan = tracker.advance(positionSec, playbackRate);
      const cue = playedSpan && findCue(video.segments, playedSpan);
      // Filmed videos carry the coach's own voice, which a cue must not cover.
      if (!cue || isMuted || isPaused || video.hasOwnAudio) return;
      speech.stop();
      speech.speak(cue.text);
    },
    onInterruption: pause,
    onEnd() {
      setIsPaused(true);
      onEnd();
    },
  });

  // A call, the lock screen or another app pauses the workout.
  const handleAppState = useEffectEvent((appState: string) => appState !== 'active' && pause());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleAppState(appState));
    return () => {
      subscription.remove();
      speech.stop();
    };
  }, [speech]);

  return {
    ...playback,
    tracker,
    progress,
    getReadySec,
    isPaused,
    isMuted,
    pause,
    play: () => setIsPaused(false),
    seek(positionSec) {
      speech.stop();
      tracker.seek(positionSec);
      playback.seek(positionSec);
    },
    toggleMute() {
      speech.stop();
      saveIsMuted(!isMuted).catch(crashReporter.reportError);
    },
  };
}
