import type { Observable } from 'rxjs';

export type PedometerAccess = 'undetermined' | 'granted' | 'denied' | 'unavailable';

/** The phone's own step sensor. iOS keeps a week of history; Android only reports steps as they happen. */
export interface Pedometer {
  getAccess(): Promise<PedometerAccess>;
  requestAccess(): Promise<void>;
  /** Opens the system settings in which she can give access. */
  openSettings(): Promise<void>;
  /** Returns null on a phone that keeps no history. */
  readSteps(from: Date, to: Date): Promise<number | null>;
  /** The steps since the previous emission. It never emits on a phone that keeps a history. */
  stepDeltas$: Observable<number>;
}
