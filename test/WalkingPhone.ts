import { Subject } from 'rxjs';

import { registerWalkTask } from '@/background/walkTask';
import type { FixBatch, LocationAccess, LocationTracker } from '@/services/LocationTracker';
import type { Services } from '@/services/Services';
import type { Coordinate } from '@/utils/geo/types';
import { getWalkRecorder } from '@/walks/WalkRecorder';

import { createFixes, type FixOptions, TRACK_ORIGIN } from './syntheticTracks';
import { TestPhone } from './TestPhone';

class ManualLocationTracker implements LocationTracker {
  access: LocationAccess = 'granted';
  isTracking = false;
  fixBatches$ = new Subject<FixBatch>();
  readonly heading$ = new Subject<number>();
  getAccess = async () => this.access;
  requestAccess = async () => this.access;
  openSettings = jest.fn(async () => undefined);
  getPosition = async () => TRACK_ORIGIN;
  startTracking = async () => void (this.isTracking = true);
  stopTracking = async () => void (this.isTracking = false);
}

/** A `TestPhone` that runs the walk task, and whose position only the test moves. */
export class WalkingPhone extends TestPhone {
  readonly tracker: ManualLocationTracker;

  constructor(overrides: Partial<Services> = {}) {
    const locationTracker = new ManualLocationTracker();
    super(undefined, { ...overrides, locationTracker });
    this.tracker = locationTracker;
    registerWalkTask(this.services);
  }

  get recorder() {
    return getWalkRecorder(this.member);
  }

  advanceClock(seconds: number) {
    this.now = new Date(this.now.getTime() + seconds * 1000);
  }

  /** Delivers the fixes of a walk along `path` as one batch, and moves the clock to its end. */
  async walkAlong(path: Coordinate[], options: FixOptions = {}) {
    const fixes = createFixes(path, { startMs: this.now.getTime(), ...options });
    this.now = new Date(fixes.at(-1)!.t);
    await new Promise<void>((acknowledge) => this.tracker.fixBatches$.next({ fixes, acknowledge }));
  }

  /** Starts a new process as the system does for a task: the entry module runs, and no session is open. */
  async restartWithoutUi() {
    await this.restart();
    await this.terminate();
    this.services = { ...this.services };
    this.tracker.fixBatches$ = new Subject();
    registerWalkTask(this.services);
  }
}
