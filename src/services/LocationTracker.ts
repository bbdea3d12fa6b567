import type { Observable } from 'rxjs';

import type { Coordinate, LocationFix } from '@/utils/geo/types';

/** `approximate` is a grant without precise location; `servicesOff` is the phone's own location switch. */
export type LocationAccess = 'undetermined' | 'granted' | 'denied' | 'approximate' | 'servicesOff';

export interface FixBatch {
  fixes: LocationFix[];
  /** Call when the fixes are stored. The system may then suspend the process. */
  acknowledge(): void;
}

export interface LocationTracker {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system settings in which she can give access. */
  openSettings(): Promise<void>;
  /** Returns a position that is good enough to centre a map, or null when there is none. */
  getPosition(): Promise<Coordinate | null>;
  /** Starts updates that continue in the background. Android requires the app to be in the foreground. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
  /** Subscribe once, while the entry module is evaluated: the system can start the app only to deliver fixes. */
  fixBatches$: Observable<FixBatch>;
  /** The compass heading in degrees clockwise from north. It never emits on a phone without a compass. */
  heading$: Observable<number>;
}
