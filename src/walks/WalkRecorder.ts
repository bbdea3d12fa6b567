import { Mutex } from 'async-mutex';
import { BehaviorSubject, distinctUntilChanged, map } from 'rxjs';

import type { Member } from '@/session/Member';
import { memoizeByMember } from '@/session/memoizeByMember';
import { walkRecords } from '@/sync/areas/walks';
import { toLocalDate } from '@/utils/dates';
import type { LocationFix } from '@/utils/geo/types';
import { createId } from '@/utils/ids';
import {
  type ActiveWalk,
  applyFix,
  createActiveWalk,
  isRecording,
  pauseWalk,
  resumeWalk,
  type WalkSession,
} from '@/utils/walks/activeWalk';

import { ActiveWalkStorage } from './ActiveWalkStorage';
import { buildWalkRecord } from './buildWalkRecord';

/** Stops the haptic from repeating while she walks along the 40 m boundary. */
const MIN_OFF_ROUTE_HAPTIC_INTERVAL_MS = 60_000;

/** Records one member's walk, for the screens and the background task alike. Operations run in sequence. */
export class WalkRecorder {
  readonly walk$ = new BehaviorSubject<ActiveWalk | null>(null);
  readonly hasWalk$ = new BehaviorSubject(false);
  private readonly mutex = new Mutex();
  private readonly storage: ActiveWalkStorage;
  private isLoaded = false;
  private storedWalk: ActiveWalk | null = null;
  private lastHapticMs = -Infinity;

  constructor(private readonly member: Member) {
    this.storage = new ActiveWalkStorage(member.storage);
    this.walk$.pipe(map(Boolean), distinctUntilChanged()).subscribe(this.hasWalk$);
  }

  /** Loads a stored walk and restarts its location updates, which stop when the app is force-quit. */
  restore(): Promise<void> {
    return this.runExclusive(async (walk) => {
      const { locationTracker } = this.member.services;
      if (walk && isRecording(walk) && (await locationTracker.getAccess()) === 'granted') {
        await locationTracker.startTracking();
      }
    });
  }

  /** Does nothing when a walk is already in progress. */
  start(route: WalkSession['route']): Promise<void> {
    return this.runExclusive(async (walk, nowMs) => {
      if (walk) return;
      await this.member.services.locationTracker.startTracking();
      const date = toLocalDate(new Date(nowMs));
      const session = { id: createId(), date, route, startedAtMs: nowMs, closedIntervals: [] };
      await this.commit(createActiveWalk({ ...session, resumedAtMs: nowMs }));
    });
  }

  pause(): Promise<void> {
    return this.runExclusive(async (walk, nowMs) => {
      if (walk) await this.commit(pauseWalk(walk, nowMs));
      await this.member.services.locationTracker.stopTracking();
    });
  }

  resume(): Promise<void> {
    return this.runExclusive(async (walk, nowMs) => {
      if (!walk) return;
      await this.member.services.locationTracker.startTracking();
      await this.commit(resumeWalk(walk, nowMs));
    });
  }

  recordFixes(fixes: readonly LocationFix[]): Promise<void> {
    return this.runExclusive(async (walk) => {
      if (!walk || !isRecording(walk)) return this.member.services.locationTracker.stopTracking();
      const advanced = fixes.reduce(applyFix, walk);
      if (walk.progress?.isOffRoute === false && advanced.progress?.isOffRoute) this.playOffRouteHaptic();
      await this.commit(advanced);
    }, fixes[0]?.t);
  }

  /** Saves the walk as a record that has the session's id, so that finishing twice stores it once. */
  finish(heightCm: number): Promise<void> {
    return this.runExclusive(async (walk, nowMs) => {
      if (!walk) return;
      const { healthStore } = this.member.services;
      await this.member.records.save(walkRecords, await buildWalkRecord(walk, nowMs, healthStore, heightCm));
      await this.clear();
    });
  }

  discard(): Promise<void> {
    return this.runExclusive(() => this.clear());
  }

  /** `continuedAtMs` ends the interruption of a stored walk. Fixes that the system queued predate the launch. */
  private runExclusive(
    operation: (walk: ActiveWalk | null, nowMs: number) => Promise<void>,
    continuedAtMs?: number,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const nowMs = this.member.services.clock.now().getTime();
      if (!this.isLoaded) await this.load(continuedAtMs ?? nowMs);
      await operation(this.walk$.value, nowMs);
    });
  }

  private async load(continuedAtMs: number): Promise<void> {
    const walk = await this.storage.load(continuedAtMs);
    this.isLoaded = true;
    // Restoring can leave an interruption out of the session, which must then be written back.
    if (walk) await this.commit(walk);
  }

  /** Publishes before writing: after a failed write the points stay in memory, and the next write has them. */
  private async commit(walk: ActiveWalk): Promise<void> {
    this.walk$.next(walk);
    await this.storage.save(walk, this.storedWalk);
    this.storedWalk = walk;
  }

  private async clear(): Promise<void> {
    await this.storage.clear();
    this.storedWalk = null;
    this.walk$.next(null);
    await this.member.services.locationTracker.stopTracking();
  }

  private playOffRouteHaptic(): void {
    const { clock, haptics } = this.member.services;
    const nowMs = clock.now().getTime();
    if (nowMs - this.lastHapticMs < MIN_OFF_ROUTE_HAPTIC_INTERVAL_MS) return;
    this.lastHapticMs = nowMs;
    haptics.play('warning');
  }
}

export const getWalkRecorder = memoizeByMember((member) => new WalkRecorder(member));
