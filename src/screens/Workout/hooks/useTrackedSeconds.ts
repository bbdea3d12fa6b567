import { useCallback, useSyncExternalStore } from 'react';

import { countWatchedSeconds } from '@/utils/watchedTime';

import type { WorkoutTracker } from '../WorkoutTracker';

export interface TrackedSeconds {
  positionSec: number;
  watchedSec: number;
}

/** Returns whole seconds, so that the player does not render on every time update. */
export function useTrackedSeconds(tracker: WorkoutTracker): TrackedSeconds {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = tracker.progress$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [tracker],
  );
  return {
    positionSec: useSyncExternalStore(subscribe, () => Math.floor(tracker.progress.positionSec)),
    watchedSec: useSyncExternalStore(subscribe, () => countWatchedSeconds(tracker.progress.watchedSpans)),
  };
}
