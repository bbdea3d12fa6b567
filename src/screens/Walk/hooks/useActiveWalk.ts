import { useBehaviorSubject } from '@/hooks/useBehaviorSubject';
import { useMember } from '@/session/hooks';
import type { ActiveWalk } from '@/utils/walks/activeWalk';
import { getWalkRecorder, type WalkRecorder } from '@/walks/WalkRecorder';

export function useWalkRecorder(): WalkRecorder {
  return getWalkRecorder(useMember());
}

/** Renders again on every fix. */
export function useActiveWalk(): ActiveWalk | null {
  return useBehaviorSubject(useWalkRecorder().walk$);
}

export function useHasActiveWalk(): boolean {
  return useBehaviorSubject(useWalkRecorder().hasWalk$);
}
