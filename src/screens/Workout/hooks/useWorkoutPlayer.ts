import { useEffect, useState } from 'react';

import type { VideoDetail } from '@/api/generated';
import { fetchPlayableVideo } from '@/api/videos';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';
import type { StoredValue } from '@/store/StoredValues';
import { findCue } from '@/utils/workoutSegments';

import { WorkoutTracker } from '../WorkoutTracker';
import { useCountdown } from './useCountdown';
import { useInterruption } from './useInterruption';
import { type Playback, usePlayback } from './usePlayback';

const GET_READY_SEC = 5;
/** Keeps a filmed video's music below the cues that the phone speaks. */
const VOLUME_UNDER_CUES = 0.4;
const mutePreference: StoredValue<boolean> = { name: 'isWorkoutMuted', defaultValue: false };

interface WorkoutPlayerOptions {
  video: VideoDetail;
  planDayId: string | undefined;
  uri: string;
  onEnd: () => void;
}

export interface WorkoutPlayer extends Playback {
  tracker: WorkoutTracker;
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
  const [isMuted, saveIsMuted] = useStoredValue(mutePreference);
  const [isPaused, setIsPaused] = useState(false);
  const getReadySec = useCountdown(GET_READY_SEC, !isPaused);
  const shouldPlay = getReadySec === 0 && !isPaused;

  function pause(): void {
    setIsPaused(true);
    speech.stop();
    tracker.save().catch(crashReporter.reportError);
  }

  const playback = usePlayback({
    uri,
    shouldPlay,
    isMuted,
    volume: video.hasOwnAudio ? 1 : VOLUME_UNDER_CUES,
    getPositionSec: () => tracker.progress.positionSec,
    fetchFreshUri: async () => (await fetchPlayableVideo(member.store, video.id)).streamUrl,
    onTimeUpdate(positionSec, playbackRate) {
      const playedSpan = tracker.advance(positionSec, playbackRate);
      const cue = playedSpan && findCue(video.segments, playedSpan);
      // Filmed videos carry the coach's own voice, which a cue must not cover.
      if (!cue || isMuted || isPaused || video.hasOwnAudio) return;
      speech.stop();
      speech.speak(cue.text);
    },
    onEnd() {
      setIsPaused(true);
      onEnd();
    },
  });

  useInterruption(playback.player, shouldPlay && playback.status === 'readyToPlay', pause);
  useEffect(() => () => speech.stop(), [speech]);

  return {
    ...playback,
    tracker,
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
