import type { Observable } from 'rxjs';

export interface Network {
  /** Emits the current state on subscription, then each change. */
  isOnline$: Observable<boolean>;
}
