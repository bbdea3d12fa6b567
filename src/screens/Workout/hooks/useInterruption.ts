import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** A seek also stops playback, but for less than this or with a `loading` status. */
const SYSTEM_PAUSE_DELAY_MS = 1500;

/**
 * Calls `onInterruption` when the app leaves the foreground, or when the system stops `player` while
 * `isExpectedToPlay`, as it does for unplugged headphones.
 */
export function useInterruption(
  player: VideoPlayer,
  isExpectedToPlay: boolean,
  onInterruption: () => void,
): void {
  const reportInterruption = useEffectEvent(onInterruption);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') reportInterruption();
    });
    return () => subscription.remove();
  }, []);

  const [hasStopped, setHasStopped] = useState(false);
  useEventListener(player, 'playingChange', ({ isPlaying }) => setHasStopped(!isPlaying));
  useEffect(() => {
    if (!hasStopped || !isExpectedToPlay) return;
    const timer = setTimeout(() => !player.playing && reportInterruption(), SYSTEM_PAUSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasStopped, isExpectedToPlay, player]);
}
