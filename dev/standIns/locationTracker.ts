import { exhaustMap, interval, NEVER, Subject, type Subscription } from 'rxjs';

import type { FixBatch, LocationAccess, LocationTracker } from '@/services/LocationTracker';

import { TRACK_ORIGIN } from '../../test/syntheticTracks';
import type { DevContext } from '../DevContext';
import { createReplayTrack } from './replayTracks';
import { clockOffsetSetting, permissionSetting } from '../settings/general';
import { replaySpeedSetting, replayStopSetting, replayTrackSetting } from '../settings/walks';

const HAS_ASKED_KEY = 'standIn/location/hasAsked';
const REPLAY_INDEX_KEY = 'standIn/location/replayIndex';
const TICK_MS = 1000;

/** Replays a synthetic track. A faster replay moves the dev clock, so the fixes keep a walking speed. */
export function createLocationTrackerStandIn({
  settings,
  storage,
  clock,
  calls,
}: DevContext): LocationTracker {
  const fixBatches$ = new Subject<FixBatch>();
  let replay: Subscription | null = null;

  async function getAccess(): Promise<LocationAccess> {
    const [hasAsked] = await storage.read<boolean>([HAS_ASKED_KEY]);
    return hasAsked ? settings.get(permissionSetting) : 'undetermined';
  }

  async function replayTick(): Promise<void> {
    const track = createReplayTrack(settings.get(replayTrackSetting));
    const stopIndex = Math.floor((track.length - 1) * settings.get(replayStopSetting));
    const [startIndex = 0] = await storage.read<number>([REPLAY_INDEX_KEY]);
    const endIndex = Math.max(startIndex, Math.min(startIndex + settings.get(replaySpeedSetting), stopIndex));
    // At `stopIndex` this is the last position again: she stands still.
    const entries = track.slice(Math.min(startIndex + 1, endIndex), endIndex + 1);

    const skippedMs = Math.max(entries.length - 1, 0) * 1000;
    const firstFixMs = clock.now().getTime();
    await settings.set(clockOffsetSetting.key, settings.get(clockOffsetSetting) + skippedMs);
    const fixes = entries.flatMap((fix, index) => (fix ? [{ ...fix, t: firstFixMs + index * 1000 }] : []));
    await new Promise<void>((acknowledge) => fixBatches$.next({ fixes, acknowledge }));
    await storage.write([[REPLAY_INDEX_KEY, endIndex]]);
  }

  return {
    getAccess,
    async requestAccess() {
      await storage.write([[HAS_ASKED_KEY, true]]);
      return getAccess();
    },
    openSettings: async () => void calls.push({ name: 'locationTracker.openSettings' }),
    getPosition: async () => TRACK_ORIGIN,
    async startTracking() {
      replay ??= interval(TICK_MS).pipe(exhaustMap(replayTick)).subscribe();
    },
    async stopTracking() {
      replay?.unsubscribe();
      replay = null;
      const [index = 0] = await storage.read<number>([REPLAY_INDEX_KEY]);
      const isAtEnd = index > 0 && index >= createReplayTrack(settings.get(replayTrackSetting)).length - 1;
      if (isAtEnd) await storage.remove([REPLAY_INDEX_KEY]);
    },
    fixBatches$,
    heading$: NEVER,
  };
}
