import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const TIME_UPDATE_INTERVAL_SEC = 0.25;
/** A seek also stops playback, but for less than this or with a `loading` status. */
const INTERRUPTION_DELAY_MS = 1500;

interface PlaybackOptions {
  /** Only the first value is used: a refetched URL must not restart the video. */
  uri: string;
  shouldPlay: boolean;
  isMuted: boolean;
  fetchFreshUri: () => Promise<string>;
  getPositionSec: () => number;
  onTimeUpdate: (positionSec: number, playbackRate: number) => void;
  onEnd: () => void;
  /** The system paused the video, such as for a call or for unplugged headphones. */
  onInterruption: () => void;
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

/** Plays one video from her position. After an error it reloads once by itself, which renews an expired URL. */
export function usePlayback(options: PlaybackOptions): Playback {
  const { shouldPlay, isMuted } = options;
  const [initialUri] = useState(options.uri);
  const player = useVideoPlayer(initialUri, (newPlayer) =>
    // The default mixing mode would stop her own music.
    setPlayerProperties(newPlayer, {
      audioMixingMode: 'mixWithOthers',
      timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SEC,
    }),
  );
  const [status, setStatus] = useState(player.status);
  // Until a new source has been moved to her position, the player's own time is meaningless.
  const isPositioned = useRef(false);
  const lastErrorPositionSec = useRef<number | null>(null);
  const seek = (currentTime: number): void => setPlayerProperties(player, { currentTime });

  function retry(): void {
    setStatus('loading');
    options
      .fetchFreshUri()
      .then((uri) => player.replaceAsync(uri))
      .catch(() => setStatus('error'));
  }

  const moveToPosition = useEffectEvent(() => {
    if (!isPositioned.current) seek(options.getPositionSec());
    isPositioned.current = true;
  });
  // It stays true through buffering, after which the player resumes by itself. A second `play` at
  // that moment would restart a video that has just ended.
  const [isLoaded, setIsLoaded] = useState(false);
  if (status === 'readyToPlay' && !isLoaded) setIsLoaded(true);
  useEffect(() => {
    if (isLoaded) moveToPosition();
    if (!shouldPlay) player.pause();
    else if (isLoaded) player.play();
  }, [player, shouldPlay, isLoaded]);

  useEffect(() => setPlayerProperties(player, { muted: isMuted }), [player, isMuted]);

  useEventListener(player, 'statusChange', (event) => {
    setStatus(event.status);
    if (event.status !== 'error') return;
    isPositioned.current = false;
    setIsLoaded(false);
    if (lastErrorPositionSec.current !== options.getPositionSec()) retry();
    lastErrorPositionSec.current = options.getPositionSec();
  });
  // A saved video can become ready between the first render and the subscription above.
  useEffect(() => {
    const timer = setTimeout(() => setStatus(player.status));
    return () => clearTimeout(timer);
  }, [player]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPositioned.current) options.onTimeUpdate(currentTime, player.playbackRate);
  });
  useEventListener(player, 'playToEnd', () => {
    if (!isPositioned.current) return;
    options.onTimeUpdate(player.currentTime, player.playbackRate);
    options.onEnd();
  });

  const [hasStopped, setHasStopped] = useState(false);
  useEventListener(player, 'playingChange', ({ isPlaying }) => setHasStopped(!isPlaying));
  const reportInterruption = useEffectEvent(() => !player.playing && options.onInterruption());
  useEffect(() => {
    if (!hasStopped || !shouldPlay || status !== 'readyToPlay') return;
    const timer = setTimeout(() => reportInterruption(), INTERRUPTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasStopped, shouldPlay, status]);

  return { player, status, retry, seek };
}
