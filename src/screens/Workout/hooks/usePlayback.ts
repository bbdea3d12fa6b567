import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useState } from 'react';

import { useBehaviorSubject } from '@/hooks/useBehaviorSubject';

import { VideoLoader, type VideoLoaderOptions } from '../VideoLoader';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

interface PlaybackOptions extends VideoLoaderOptions {
  /** Only the first value is used: a refetched URL must not restart the video. */
  uri: string;
  shouldPlay: boolean;
  isMuted: boolean;
  /** From 0 to 1. */
  volume: number;
  onTimeUpdate: (positionSec: number, playbackRate: number) => void;
  onEnd: () => void;
}

export interface Playback {
  player: VideoPlayer;
  status: VideoPlayerStatus;
  seek: (positionSec: number) => void;
  retry: () => void;
}

function setPlayerProperties(player: VideoPlayer, properties: Partial<VideoPlayer>): void {
  Object.assign(player, properties);
}

/** Keeps the native player in step with `options`, and reports its time. */
export function usePlayback(options: PlaybackOptions): Playback {
  const { shouldPlay, isMuted, volume, onTimeUpdate, onEnd } = options;
  const [initialUri] = useState(options.uri);
  const player = useVideoPlayer(initialUri, (newPlayer) =>
    // The default mixing mode would stop her own music.
    setPlayerProperties(newPlayer, {
      audioMixingMode: 'mixWithOthers',
      timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SEC,
    }),
  );
  const [loader] = useState(() => new VideoLoader(player, options));
  const { status, isPositioned } = useBehaviorSubject(loader.state$);
  useEffect(() => loader.subscribe(), [loader]);

  // This must not depend on `status`: the player resumes from buffering by itself, and a second
  // `play` at that moment would restart a video that has just ended.
  useEffect(() => {
    if (!shouldPlay) player.pause();
    else if (isPositioned) player.play();
  }, [player, shouldPlay, isPositioned]);

  useEffect(() => setPlayerProperties(player, { volume, muted: isMuted }), [player, volume, isMuted]);

  // The listeners read the loader, because an event can arrive before the next render.
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (loader.state$.value.isPositioned) onTimeUpdate(currentTime, player.playbackRate);
  });
  useEventListener(player, 'playToEnd', () => {
    if (!loader.state$.value.isPositioned) return;
    onTimeUpdate(player.currentTime, player.playbackRate);
    onEnd();
  });

  return {
    player,
    status,
    seek: (currentTime) => setPlayerProperties(player, { currentTime }),
    retry: () => void loader.reload(),
  };
}
